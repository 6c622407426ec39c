import { listRepairPhotoIds } from '@chalkline/domain/defectHistory';
import { canEditDefect } from '@chalkline/domain/permissions/defects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { RecordGate } from '../../components/RecordGate';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SyncBanner } from '../../components/SyncState';
import { useDefectHistory } from '../../hooks/useDefectHistory';
import { useProject } from '../../hooks/useProjects';
import { useRecord } from '../../hooks/useRecords';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { DefectActions } from './DefectActions';
import { DefectFacts } from './DefectFacts';
import { DefectHistory } from './DefectHistory';
import { DefectPhotos } from './DefectPhotos';

function DefectDetail({ defect }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const user = useCurrentUser();
    const { data: project } = useProject(defect.projectId);
    const { data: history = [] } = useDefectHistory(defect.id);
    const editButton = (
        <IconButton
            icon="edit-2"
            label={t('defectForm.edit')}
            onPress={() => navigation.navigate('EditDefect', { defectId: defect.id })}
        />
    );
    return (
        <Screen>
            <Header
                title={defect.number ? t('defects.numbered', { number: defect.number }) : t('defects.defect')}
                subtitle={project?.name}
                actions={canEditDefect(user, project, defect) && editButton}
            />
            <ScrollContent>
                <SyncBanner syncState={defect.syncState} />
                <DefectPhotos defect={defect} repairPhotoIds={listRepairPhotoIds(defect, history)} />
                <DefectFacts defect={defect} />
                <DefectHistory defect={defect} history={history} />
            </ScrollContent>
            <DefectActions defect={defect} project={project} />
        </Screen>
    );
}

export function DefectDetailScreen({ route }) {
    const { t } = useTranslation();
    const query = useRecord('defects', route.params.defectId);
    return (
        <RecordGate query={query} title={t('defects.defect')}>
            {(defect) => <DefectDetail defect={defect} />}
        </RecordGate>
    );
}
