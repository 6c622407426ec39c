import { accountRoutes } from '../screens/account/routes';
import { appointmentRoutes } from '../screens/appointments/routes';
import { approvalRoutes } from '../screens/approvals/routes';
import { chatRoutes } from '../screens/chat/routes';
import { clockRoutes } from '../screens/clock/routes';
import { defectFormRoutes } from '../screens/defectForm/routes';
import { defectRoutes } from '../screens/defects/routes';
import { deletionRoutes } from '../screens/deletion/routes';
import { fileRoutes } from '../screens/files/routes';
import { formRoutes } from '../screens/forms/routes';
import { notificationRoutes } from '../screens/notifications/routes';
import { photoRoutes } from '../screens/photos/routes';
import { planRoutes } from '../screens/plans/routes';
import { projectRoutes } from '../screens/projects/routes';
import { submissionRoutes } from '../screens/submissions/routes';
import { syncRoutes } from '../screens/sync/routes';
import { teamRoutes } from '../screens/team/routes';
import { templateRoutes } from '../screens/templates/routes';
import { timeRoutes } from '../screens/time/routes';
import { timeRequestRoutes } from '../screens/timeRequests/routes';
import { userImportRoutes } from '../screens/userImport/routes';
import { userRoutes } from '../screens/users/routes';
import { TabNavigator, TABS } from './TabNavigator';

// A route is `{ name, component }`, with a `path` if a link can open it.
const featureRoutes = [
    ...projectRoutes,
    ...defectRoutes,
    ...defectFormRoutes,
    ...photoRoutes,
    ...accountRoutes,
    ...userRoutes,
    ...userImportRoutes,
    ...deletionRoutes,
    ...planRoutes,
    ...fileRoutes,
    ...appointmentRoutes,
    ...notificationRoutes,
    ...clockRoutes,
    ...timeRoutes,
    ...timeRequestRoutes,
    ...approvalRoutes,
    ...chatRoutes,
    ...templateRoutes,
    ...formRoutes,
    ...submissionRoutes,
    ...teamRoutes,
    ...syncRoutes,
];

export const signedInRoutes = [{ name: 'Tabs', component: TabNavigator }, ...featureRoutes];

function mapPaths(routes) {
    return Object.fromEntries(routes.filter(({ path }) => path !== undefined).map(({ name, path }) => [name, path]));
}

export const linking = {
    prefixes: ['chalkline://'],
    config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: mapPaths(TABS) }, ...mapPaths(featureRoutes) } },
};
