import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AvatarStack } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { Photo } from '../../components/photos/Photo';
import { SyncCaption } from '../../components/SyncState';
import { spacing } from '../../constants/theme';
import { useProjectMembers } from '../../hooks/useProjects';
import { useRecord } from '../../hooks/useRecords';
import { DefectProgress } from './DefectProgress';
import { ProjectStatusChip } from './ProjectStatusChip';

export function ProjectCard({ project }) {
    const navigation = useNavigation();
    const members = useProjectMembers(project);
    const { data: coverPhoto } = useRecord('fileItems', project.coverPhotoId);
    return (
        <Card
            aria-label={project.name}
            onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
            style={styles.card}
        >
            <View style={styles.row}>
                <Photo photo={coverPhoto} placeholderIcon="layers" style={styles.cover} />
                <View style={styles.fill}>
                    <View style={styles.row}>
                        <AppText variant="caption" secondary numberOfLines={1} style={styles.fill}>
                            {project.number}
                        </AppText>
                        <ProjectStatusChip status={project.status} />
                    </View>
                    <AppText variant="cardTitle" numberOfLines={3}>
                        {project.name}
                    </AppText>
                    {project.address !== '' && <IconText icon="map-pin">{project.address}</IconText>}
                    {project.syncState && <SyncCaption syncState={project.syncState} />}
                </View>
            </View>
            <View style={styles.row}>
                <DefectProgress projectId={project.id} style={styles.fill} />
                <AvatarStack users={members} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 10, padding: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    fill: { flex: 1 },
    cover: { width: 76, height: 76 },
});
