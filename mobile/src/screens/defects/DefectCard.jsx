import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AvatarStack } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { Photo } from '../../components/photos/Photo';
import { SyncCaption } from '../../components/SyncState';
import { colors, spacing } from '../../constants/theme';
import { useProject } from '../../hooks/useProjects';
import { useRecord } from '../../hooks/useRecords';
import { useUserLookup } from '../../hooks/useUsers';
import { joinDetails } from '../../utils/text';
import { DefectChips } from './DefectChips';
import { DueDate } from './DueDate';

/** With a `selection` (see useSelection), a long press selects the card, and so does a tap while it is active. */
export function DefectCard({ defect, showsProject, selection }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const getUser = useUserLookup();
    const { data: photo } = useRecord('fileItems', defect.photoIds[0]);
    const { data: project } = useProject(defect.projectId);
    const details = [
        defect.number && `#${defect.number}`,
        ...(showsProject ? [project?.name, defect.locationNote] : [defect.locationNote, defect.trade]),
    ];
    const accessibilityHint = joinDetails([
        t(`defects.priority.${defect.priority}`),
        t(`defects.status.${defect.status}`),
        defect.syncState && t(`sync.state.${defect.syncState}`),
        ...details,
    ]);
    const isSelected = selection?.hasId(defect.id);
    const toggleSelected = selection && (() => selection.toggleId(defect.id));
    const controlProps = selection?.isActive
        ? { role: 'checkbox', 'aria-checked': isSelected, onPress: toggleSelected }
        : { onPress: () => navigation.navigate('DefectDetail', { defectId: defect.id }) };

    return (
        <Card
            aria-label={defect.title}
            accessibilityHint={accessibilityHint}
            onLongPress={toggleSelected}
            style={[styles.card, isSelected && styles.selected]}
            {...controlProps}
        >
            <Photo photo={photo} style={styles.photo}>
                {selection?.isActive && (
                    <View style={styles.checkMark}>
                        <CheckMark isChecked={isSelected} />
                    </View>
                )}
            </Photo>
            <View style={styles.content}>
                <AppText variant="cardTitle" numberOfLines={2}>
                    {defect.title}
                </AppText>
                <SyncCaption syncState={defect.syncState} details={details} />
                <DefectChips defect={defect} />
                <View style={styles.footer}>
                    <DueDate defect={defect} />
                    <AvatarStack users={defect.responsibleIds.map(getUser)} />
                </View>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', padding: spacing.md, paddingBottom: 10 },
    selected: { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
    checkMark: { position: 'absolute', top: 6, left: 6, borderRadius: 8, backgroundColor: colors.card },
    photo: { width: 84, height: 96 },
    content: { flex: 1, gap: 2 },
    footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
});
