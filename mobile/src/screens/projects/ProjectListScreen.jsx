import { canManageProjects } from '@chalkline/domain/permissions/projects';
import { matchesSearch } from '@chalkline/domain/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { NoResults } from '../../components/NoResults';
import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useProjects } from '../../hooks/useProjects';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { NoProjectState } from './NoProjectState';
import { ProjectCard } from './ProjectCard';

const STATUS_FILTERS = ['current', 'active', 'planned', 'paused', 'completed'];
const DEFAULT_FILTER = { status: 'current', searchText: '' };

function matchesFilter(project, { status, searchText }) {
    const hasStatus = status === 'current' ? project.status !== 'completed' : project.status === status;
    return hasStatus && matchesSearch(searchText, [project.name, project.number, project.address, project.client]);
}

function NoMatches({ projects, filter, onFilterChange }) {
    const { t } = useTranslation();
    const completedFilter = { ...filter, status: 'completed' };
    // The default filter hides completed projects, so resetting it would not reveal them.
    if (filter.status === 'current' && projects.some((project) => matchesFilter(project, completedFilter))) {
        return (
            <EmptyState
                icon="archive"
                title={t('projects.onlyCompleted.title')}
                message={t('projects.onlyCompleted.message')}
                action={{
                    label: t('projects.onlyCompleted.action'),
                    icon: 'archive',
                    onPress: () => onFilterChange(completedFilter),
                }}
            />
        );
    }
    return <NoResults onReset={() => onFilterChange(DEFAULT_FILTER)} />;
}

export function ProjectListScreen({ navigation }) {
    const { t } = useTranslation();
    const query = useProjects();
    const [filter, setFilter] = useState(DEFAULT_FILTER);
    const hasProjects = query.data?.length > 0;
    const openNewProject = canManageProjects(useCurrentUser()) ? () => navigation.navigate('NewProject') : null;

    const statusPills = (
        <PillRow>
            {STATUS_FILTERS.map((status) => (
                <Pill
                    key={status}
                    label={t(`projects.status.${status}`)}
                    isSelected={status === filter.status}
                    onPress={() => setFilter({ ...filter, status })}
                />
            ))}
        </PillRow>
    );

    return (
        <Screen>
            <Header
                leading="none"
                title={t('common.tabs.Projects')}
                actions={
                    openNewProject && (
                        <Button
                            compact
                            variant="white"
                            icon="plus"
                            label={t('projects.new')}
                            onPress={openNewProject}
                        />
                    )
                }
            >
                {hasProjects && (
                    <SearchField
                        placeholder={t('projects.search')}
                        value={filter.searchText}
                        onChangeText={(searchText) => setFilter({ ...filter, searchText })}
                    />
                )}
            </Header>
            <RecordList
                query={query}
                items={query.data?.filter((project) => matchesFilter(project, filter))}
                header={hasProjects ? statusPills : null}
                renderItem={(project) => <ProjectCard project={project} />}
                emptyState={
                    hasProjects ? (
                        <NoMatches projects={query.data} filter={filter} onFilterChange={setFilter} />
                    ) : (
                        <NoProjectState message={t('projects.empty.message')} />
                    )
                }
            />
        </Screen>
    );
}
