import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DevicesScreen } from './DevicesScreen';
import { EditNameScreen } from './EditNameScreen';
import { OrganizationScreen } from './OrganizationScreen';
import { ProfileScreen } from './ProfileScreen';

export const accountRoutes = [
    { name: 'Profile', path: 'profile', component: ProfileScreen },
    { name: 'EditName', path: 'profile/name', component: EditNameScreen },
    { name: 'ChangePassword', path: 'profile/password', component: ChangePasswordScreen },
    { name: 'Devices', path: 'devices', component: DevicesScreen },
    { name: 'Organization', path: 'organization', component: OrganizationScreen },
];
