import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { SyncCaption } from '../../components/SyncState';
import { spacing } from '../../constants/theme';
import { useProject } from '../../hooks/useProjects';
import { useUserLookup } from '../../hooks/useUsers';
import { ReviewActions } from './ReviewActions';

/** One decision about `records`, which share their author and project. `chip` holds the props of their kind's Chip. */
export function ApprovalCard({ collection, records, dateText, chip, isApprovable, children }) {
    const [{ id, userId, projectId, syncState }] = records;
    const author = useUserLookup()(userId);
    const { data: project } = useProject(projectId);
    return (
        <Card>
            <View style={styles.header}>
                <Avatar user={author} size={44} />
                <View style={styles.author}>
                    <View style={styles.nameRow}>
                        <AppText variant="cardTitle" style={styles.name}>
                            {author.displayName}
                        </AppText>
                        <Chip {...chip} />
                    </View>
                    <SyncCaption syncState={syncState} details={[dateText, project?.name]} />
                </View>
            </View>
            {children}
            {/* The list recycles this card, and a typed comment must not pass to another record. */}
            <ReviewActions
                key={id}
                collection={collection}
                ids={records.map((record) => record.id)}
                isApprovable={isApprovable}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    author: { flex: 1, gap: 2 },
    nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 2 },
    name: { flexShrink: 1 },
});
