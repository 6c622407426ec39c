import { sendOverdueReminders } from '../features/defects/overdueJob.js';
import { anonymizeDueUsers } from '../features/deletion/job.js';

export const JOBS = [
    { name: 'overdue-reminders', cronPattern: '5 * * * *', run: sendOverdueReminders },
    { name: 'anonymization', cronPattern: '20 * * * *', run: anonymizeDueUsers },
];
