import { TimesheetScreen } from './TimesheetScreen';

export const teamRoutes = [{ name: 'Timesheet', component: TimesheetScreen }];
