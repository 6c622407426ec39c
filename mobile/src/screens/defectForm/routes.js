import { EditDefectScreen } from './EditDefectScreen';
import { NewDefectScreen } from './NewDefectScreen';

export const defectFormRoutes = [
    { name: 'NewDefect', path: 'projects/:projectId/defects/new', component: NewDefectScreen },
    { name: 'EditDefect', path: 'defects/:defectId/edit', component: EditDefectScreen },
];
