import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { Banner } from '../Banner';

/** One tile for each photo that is still being converted. */
export function PendingPhotos({ count, style }) {
    const { t } = useTranslation();
    return Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.tile, style]}>
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        </View>
    ));
}

/** Stays until it is dismissed, because a toast would disappear with the camera. */
export function CaptureFailure({ capture }) {
    const { t } = useTranslation();
    return (
        capture.hasFailure && (
            <Banner
                message={t('photos.importFailed')}
                actionLabel={t('common.close')}
                onAction={capture.dismissFailure}
            />
        )
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.input, backgroundColor: colors.tint },
});
