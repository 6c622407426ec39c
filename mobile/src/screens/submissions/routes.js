import { SubmissionScreen } from './SubmissionScreen';

export const submissionRoutes = [
    { name: 'Submission', path: 'submissions/:submissionId', component: SubmissionScreen },
];
