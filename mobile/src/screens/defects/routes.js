import { DefectsToCheckScreen, MyDefectsScreen } from './CrossProjectScreens';
import { DefectCommentScreen } from './DefectCommentScreen';
import { DefectDetailScreen } from './DefectDetailScreen';

export const defectRoutes = [
    { name: 'MyDefects', path: 'my-defects', component: MyDefectsScreen },
    { name: 'DefectsToCheck', path: 'defects-to-check', component: DefectsToCheckScreen },
    { name: 'DefectDetail', path: 'defects/:defectId', component: DefectDetailScreen },
    { name: 'DefectComment', path: 'defects/:defectId/comment', component: DefectCommentScreen },
];
