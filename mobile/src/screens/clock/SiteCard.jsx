import { hasCoordinates } from '@chalkline/domain/geofence';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { radii, spacing } from '../../constants/theme';
import { useProject } from '../../hooks/useProjects';
import { useServices } from '../../hooks/useRuntime';

/** The project's site and geofence, and where the user was checked. Renders nothing without site coordinates. */
export function SiteCard({ projectId, position, isOutside }) {
    const { t } = useTranslation();
    const { SiteMap } = useServices().components;
    const { data: project } = useProject(projectId);
    if (!hasCoordinates(project)) {
        return null;
    }
    const showsPosition = project.locationCheckRequired && hasCoordinates(position);
    const label = t('clock.site.map', { project: project.name, radiusM: project.geofenceRadiusM });
    return (
        <Card style={styles.card}>
            <View accessible role="img" aria-label={label} style={styles.map}>
                <SiteMap site={project} position={showsPosition ? position : null} isOutside={isOutside} />
            </View>
            <IconText icon="shield" numberOfLines={3} style={styles.note}>
                {project.locationCheckRequired ? t('clock.site.privacy') : t('clock.site.noCheck')}
            </IconText>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, padding: 0 },
    map: { height: 150, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card, overflow: 'hidden' },
    note: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 10 },
});
