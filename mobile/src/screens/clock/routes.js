import { ClockScreen } from './ClockScreen';

export const clockRoutes = [{ name: 'Clock', path: 'clock', component: ClockScreen }];
