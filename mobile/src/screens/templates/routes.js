import { TemplateEditorScreen } from './TemplateEditorScreen';
import { TemplateListScreen } from './TemplateListScreen';
import { TemplatePreviewScreen } from './TemplatePreviewScreen';

export const templateRoutes = [
    { name: 'Templates', path: 'templates', component: TemplateListScreen },
    { name: 'TemplateEditor', component: TemplateEditorScreen },
    { name: 'TemplatePreview', component: TemplatePreviewScreen },
];
