import { useTranslation } from 'react-i18next';
import { RecordGate } from '../../components/RecordGate';
import { useRecord } from '../../hooks/useRecords';
import { DocumentViewer } from './DocumentViewer';
import { NoteViewer } from './NoteViewer';
import { ProjectPhotoViewer } from './ProjectPhotoViewer';

const VIEWERS_BY_KIND = { photo: ProjectPhotoViewer, document: DocumentViewer, note: NoteViewer };

export function FileViewerScreen({ route }) {
    const { t } = useTranslation();
    const query = useRecord('fileItems', route.params.fileItemId);
    const Viewer = VIEWERS_BY_KIND[query.data?.kind];
    return (
        <RecordGate query={query} title={t('files.file')}>
            {(fileItem) => <Viewer key={fileItem.id} fileItem={fileItem} />}
        </RecordGate>
    );
}
