import { useTranslation } from 'react-i18next';
import { useIsAvailableOffline } from '../../hooks/useDocument';
import { useDownloadProgress, useMediaUri } from '../../hooks/useMedia';
import { Banner } from '../Banner';
import { ProgressCard } from '../ProgressCard';

/** Explains why only the thumbnail of `storageKey` shows. A failed download repeats by itself. */
export function DownloadNotice({ storageKey, failureMessage }) {
    const { t } = useTranslation();
    const media = { storageKey, variant: 'original' };
    const { data: uri, errorUpdateCount } = useMediaUri(media);
    const { data: isAvailableOffline = true } = useIsAvailableOffline(storageKey);
    const fraction = useDownloadProgress(media);

    if (uri || isAvailableOffline) {
        return null;
    }
    if (errorUpdateCount > 0 && fraction === 0) {
        return <Banner tone="amber" icon="cloud-off" message={failureMessage} />;
    }
    return (
        <ProgressCard fraction={fraction} label={t('photos.downloading', { percent: Math.round(fraction * 100) })} />
    );
}
