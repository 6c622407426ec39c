import { accountRoutes } from '../screens/account/routes';
import { defectFormRoutes } from '../screens/defectForm/routes';
import { defectRoutes } from '../screens/defects/routes';
import { deletionRoutes } from '../screens/deletion/routes';
import { photoRoutes } from '../screens/photos/routes';
import { planRoutes } from '../screens/plans/routes';
import { projectRoutes } from '../screens/projects/routes';
import { syncRoutes } from '../screens/sync/routes';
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
