import { DocumentPreviewScreen } from './DocumentPreviewScreen';
import { FileViewerScreen } from './FileViewerScreen';
import { NoteEditorScreen } from './NoteEditorScreen';

export const fileRoutes = [
    { name: 'FileViewer', path: 'files/:fileItemId', component: FileViewerScreen },
    { name: 'NoteEditor', component: NoteEditorScreen },
    { name: 'DocumentPreview', component: DocumentPreviewScreen },
];
