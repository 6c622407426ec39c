import { PhotoViewerScreen } from './PhotoViewerScreen';

export const photoRoutes = [{ name: 'PhotoViewer', component: PhotoViewerScreen }];
