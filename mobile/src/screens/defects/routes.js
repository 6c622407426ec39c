import { DefectCommentScreen } from './DefectCommentScreen';
import { DefectDetailScreen } from './DefectDetailScreen';

export const defectRoutes = [
    { name: 'DefectDetail', path: 'defects/:defectId', component: DefectDetailScreen },
    { name: 'DefectComment', path: 'defects/:defectId/comment', component: DefectCommentScreen },
];
