import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconText } from '../../components/IconText';
import { colors, radii, spacing } from '../../constants/theme';
import { useServices } from '../../hooks/useRuntime';

/** The map of `site` (`{ lat, lng, geofenceRadiusM }`), labelled with its coordinates. */
export function SiteMapFrame({ site }) {
    const { t } = useTranslation();
    const { SiteMap } = useServices().components;
    return (
        <View
            accessible
            role="img"
            aria-label={t('projects.map.label', { radius: site.geofenceRadiusM })}
            style={styles.frame}
        >
            <SiteMap site={site} />
            <IconText icon="crosshair" variant="tab" color={colors.text} style={styles.coordinates}>
                {`${site.lat.toFixed(4)}, ${site.lng.toFixed(4)}`}
            </IconText>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { height: 170, borderRadius: radii.input, backgroundColor: colors.tint, overflow: 'hidden' },
    // The map's own attribution takes the bottom corners.
    coordinates: {
        position: 'absolute',
        top: spacing.sm,
        left: spacing.sm,
        paddingHorizontal: spacing.sm,
        paddingVertical: 3,
        borderRadius: radii.pill,
        backgroundColor: colors.card,
    },
});
