import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncCaption } from '../../components/SyncState';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordsById } from '../../hooks/useRecords';
import { useUserLookup } from '../../hooks/useUsers';
import { FieldChanges } from './FieldChanges';

function EventRow({ event }) {
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();
    const user = useUserLookup()(event.userId);
    const { data: photos = [] } = useRecordsById('fileItems', event.photoIds);
    const action =
        event.type === 'status'
            ? t(`defects.history.status.${event.changes.status.to}`)
            : t(`defects.history.${event.type}`);
    return (
        <View style={styles.row}>
            <Avatar user={user} size={30} />
            <View style={styles.content}>
                <View>
                    <AppText>
                        <AppText variant="label">{user.displayName}</AppText> {action}
                    </AppText>
                    <SyncCaption syncState={event.syncState} details={[formatDateTime(event.at)]} />
                </View>
                {event.type !== 'status' && <FieldChanges changes={event.changes} />}
                {event.text !== '' && (
                    <View style={styles.comment}>
                        <AppText selectable>{event.text}</AppText>
                    </View>
                )}
                {photos.length > 0 && <PhotoGrid photos={photos} size={64} />}
            </View>
        </View>
    );
}

export function DefectHistory({ defect, history }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Card>
            <SectionHeader
                title={t('defects.history.title')}
                actionLabel={t('defects.comment.add')}
                onAction={() => navigation.navigate('DefectComment', { defectId: defect.id })}
            />
            {history.map((event) => (
                <EventRow key={event.id} event={event} />
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 10 },
    content: { flex: 1, gap: 6 },
    comment: {
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.input,
        backgroundColor: colors.fill,
    },
});
