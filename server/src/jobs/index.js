import { sendOverdueReminders } from '../features/defects/overdueJob.js';
import { anonymizeDueUsers } from '../features/deletion/job.js';
import { deleteUnusedMedia } from '../features/files/cleanup.js';

export const JOBS = [
    { name: 'overdue-reminders', cronPattern: '5 * * * *', run: sendOverdueReminders },
    { name: 'anonymization', cronPattern: '20 * * * *', run: anonymizeDueUsers },
    { name: 'media-cleanup', cronPattern: '35 * * * *', run: deleteUnusedMedia },
];
