import { TimeEntryScreen } from './TimeEntryScreen';
import { UserWeekScreen } from './UserWeekScreen';

export const timeRoutes = [
    { name: 'TimeEntry', path: 'time-entries/:entryId', component: TimeEntryScreen },
    { name: 'UserWeek', component: UserWeekScreen },
];
