import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AvatarStack } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Photo } from '../../components/photos/Photo';
import { SyncCaption } from '../../components/SyncState';
import { spacing } from '../../constants/theme';
import { useProject } from '../../hooks/useProjects';
import { useRecord } from '../../hooks/useRecords';
import { useUserLookup } from '../../hooks/useUsers';
import { DefectChips } from './DefectChips';
import { DueDate } from './DueDate';

export function DefectCard({ defect, showsProject }) {
    const navigation = useNavigation();
    const getUser = useUserLookup();
    const { data: photo } = useRecord('fileItems', defect.photoIds[0]);
    const { data: project } = useProject(defect.projectId);
    const details = showsProject ? [project?.name, defect.locationNote] : [defect.locationNote, defect.trade];

    return (
        <Card
            aria-label={defect.title}
            onPress={() => navigation.navigate('DefectDetail', { defectId: defect.id })}
            style={styles.card}
        >
            <Photo photo={photo} style={styles.photo} />
            <View style={styles.content}>
                <AppText variant="cardTitle" numberOfLines={2}>
                    {defect.title}
                </AppText>
                <SyncCaption
                    syncState={defect.syncState}
                    details={[defect.number && `#${defect.number}`, ...details]}
                />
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
    photo: { width: 84, height: 96 },
    content: { flex: 1, gap: 2 },
    footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
});
