import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { SyncBanner } from '../../components/SyncState';
import { useFailedFileChanges, useFileUpload } from '../../hooks/useFileUpload';
import { describeError } from '../../i18n/errorText';
import { TransferProgress } from './TransferProgress';

/** Shows that a file waits, how much of it is sent, or why it failed. */
export function FileSyncStatus({ fileItem }) {
    const { t } = useTranslation();
    const { uploadState, progress } = useFileUpload(fileItem);
    const { error, retry } = useFailedFileChanges((item) => item.docId === fileItem.id);
    if (error) {
        return (
            <Banner
                message={t('files.notSentReason', { reason: describeError(t, error) })}
                actionLabel={t('common.retry')}
                onAction={retry.run}
            />
        );
    }
    if (uploadState === 'uploading') {
        return (
            <Card>
                <TransferProgress fraction={progress} />
            </Card>
        );
    }
    return <SyncBanner syncState={fileItem.syncState} />;
}
