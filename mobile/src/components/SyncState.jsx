import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { colors } from '../constants/theme';
import { joinDetails } from '../utils/text';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { IconText } from './IconText';

/** A record's caption line. While the record is unsent, the line starts with "Waiting to send" or "Not sent". */
export function SyncCaption({ syncState, details = [] }) {
    const { t } = useTranslation();
    if (!syncState) {
        return (
            <AppText variant="caption" secondary numberOfLines={1}>
                {joinDetails(details)}
            </AppText>
        );
    }
    const hasFailed = syncState === 'failed';
    return (
        <IconText icon={hasFailed ? 'alert-circle' : 'clock'} color={hasFailed ? colors.danger : colors.secondaryText}>
            {joinDetails([t(`sync.state.${syncState}`), ...details])}
        </IconText>
    );
}

/** The same states for the top of a detail screen. */
export function SyncBanner({ syncState }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (syncState === 'failed') {
        return (
            <Banner
                message={t('sync.banner.failed')}
                actionLabel={t('sync.banner.details')}
                onAction={() => navigation.navigate('Sync')}
            />
        );
    }
    return syncState ? <Banner tone="amber" icon="clock" message={t('sync.banner.pending')} /> : null;
}
