import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserLookup } from '../../hooks/useUsers';

export function RequestFacts({ requests, project }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDateTime } = useFormatters();
    const getUser = useUserLookup();
    const [{ userId, projectId, entryId, status, createdAt }] = requests;
    const author = getUser(userId);
    const isFormerProject = Boolean(projectId) && !project;
    const reviewerText =
        project && project.leadId !== userId
            ? t('timeRequests.detail.leadDecides', { name: getUser(project.leadId).displayName })
            : t('timeRequests.detail.officeDecides');
    return (
        <RowGroup>
            <ListRow
                leading={<Avatar user={author} size={44} />}
                title={author.displayName}
                subtitle={t('timeRequests.detail.requestedAt', { time: formatDateTime(createdAt) })}
            />
            <ListRow
                icon="layers"
                title={isFormerProject ? t('time.formerProject') : (project?.name ?? t('timeRequests.noProject'))}
                subtitle={status === 'pending' && !isFormerProject && reviewerText}
            />
            {Boolean(entryId) && requests.length === 1 && (
                <ListRow
                    icon="clock"
                    title={t('timeRequests.detail.viewEntry')}
                    onPress={() => navigation.navigate('TimeEntry', { entryId }, { pop: true })}
                />
            )}
        </RowGroup>
    );
}
