import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useIsAvailableOffline } from '../../hooks/useDocument';
import { useDownloadProgress, useMediaUri } from '../../hooks/useMedia';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';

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
        <Card style={styles.card}>
            <AppText variant="control">{t('photos.downloading')}</AppText>
            <ProgressBar fraction={fraction} label={t('photos.downloading')} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.input },
});
