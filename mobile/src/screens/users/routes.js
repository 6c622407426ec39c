import { EditUserScreen } from './EditUserScreen';
import { NewUserScreen } from './NewUserScreen';
import { UserDetailScreen } from './UserDetailScreen';
import { UserListScreen } from './UserListScreen';

export const userRoutes = [
    { name: 'Users', path: 'users', component: UserListScreen },
    { name: 'NewUser', path: 'users/new', component: NewUserScreen },
    { name: 'UserDetail', path: 'users/:userId', component: UserDetailScreen },
    { name: 'EditUser', path: 'users/:userId/edit', component: EditUserScreen },
];
