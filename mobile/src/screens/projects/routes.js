import { ProjectDetailScreen } from './ProjectDetailScreen';
import { EditProjectScreen, NewProjectScreen } from './ProjectEditScreen';

export const projectRoutes = [
    { name: 'NewProject', path: 'projects/new', component: NewProjectScreen },
    { name: 'ProjectDetail', path: 'projects/:projectId', component: ProjectDetailScreen },
    { name: 'EditProject', path: 'projects/:projectId/edit', component: EditProjectScreen },
];
