import { UserImportScreen } from './UserImportScreen';

export const userImportRoutes = [{ name: 'UserImport', path: 'user-import', component: UserImportScreen }];
