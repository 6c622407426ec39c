import { NotificationsScreen } from './NotificationsScreen';

export const notificationRoutes = [{ name: 'Notifications', path: 'notifications', component: NotificationsScreen }];
