import { FillFormScreen } from './FillFormScreen';

export const formRoutes = [{ name: 'FillForm', component: FillFormScreen }];
