import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { SiteMapFrame } from './SiteMapFrame';

function NoPosition({ onEdit }) {
    const { t } = useTranslation();
    return (
        <View style={styles.noPosition}>
            <Icon name="map" size={26} color={colors.action} />
            <AppText variant="label" centered>
                {t('projects.map.noPosition')}
            </AppText>
            {onEdit ? (
                <Button compact variant="white" icon="map-pin" label={t('projects.map.setPosition')} onPress={onEdit} />
            ) : (
                <AppText variant="caption" secondary centered>
                    {t('projects.map.noPositionHint')}
                </AppText>
            )}
        </View>
    );
}

function LocationCheckRow({ project }) {
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    if (!project.locationCheckRequired) {
        return (
            <ListRow
                icon="unlock"
                tone="gray"
                title={t('projects.map.checkOff')}
                subtitle={t('projects.map.checkOffHint')}
            />
        );
    }
    const title = t('projects.map.checkOn');
    if (project.lat === null) {
        return (
            <ListRow icon="alert-triangle" tone="amber" title={title} subtitle={t('projects.map.checkBlockedHint')} />
        );
    }
    const radius = formatNumber(project.geofenceRadiusM);
    return <ListRow icon="target" tone="green" title={title} subtitle={t('projects.map.checkOnHint', { radius })} />;
}

/** `onEdit` is null for a user who cannot edit the project. */
export function ProjectSiteCard({ project, onEdit }) {
    return (
        <Card style={styles.card}>
            {project.lat === null ? <NoPosition onEdit={onEdit} /> : <SiteMapFrame site={project} />}
            <LocationCheckRow project={project} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 2, padding: spacing.md, paddingBottom: 2 },
    noPosition: {
        alignItems: 'center',
        gap: spacing.sm,
        padding: spacing.xl,
        borderRadius: radii.input,
        backgroundColor: colors.tint,
    },
});
