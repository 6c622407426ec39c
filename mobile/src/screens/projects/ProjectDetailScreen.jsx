import { useTranslation } from 'react-i18next';
import { RecordGate } from '../../components/RecordGate';
import { useProject } from '../../hooks/useProjects';
import { ProjectDefectsSection } from '../defects/ProjectDefectsSection';
import { ProjectHeader } from './ProjectHeader';
import { ProjectOverviewSection } from './ProjectOverviewSection';

// A section's `Component` takes `project` and `renderHeader(actions)`, and renders a whole Screen.
const SECTIONS = [
    { name: 'overview', icon: 'info', Component: ProjectOverviewSection },
    { name: 'defects', icon: 'alert-triangle', Component: ProjectDefectsSection },
];

export function ProjectDetailScreen({ route, navigation }) {
    const { t } = useTranslation();
    const query = useProject(route.params.projectId);
    const section = SECTIONS.find(({ name }) => name === route.params.section) ?? SECTIONS[0];

    function renderHeader(actions) {
        return (
            <ProjectHeader
                project={query.data}
                sections={SECTIONS}
                selectedSection={section}
                onSelectSection={({ name }) => navigation.setParams({ section: name })}
                actions={actions}
            />
        );
    }

    return (
        <RecordGate query={query} title={t('projects.project')}>
            {(project) => <section.Component key={project.id} project={project} renderHeader={renderHeader} />}
        </RecordGate>
    );
}
