import { useTranslation } from 'react-i18next';
import { RecordGate } from '../../components/RecordGate';
import { useProject } from '../../hooks/useProjects';
import { ProjectAppointmentsSection } from '../appointments/ProjectAppointmentsSection';
import { ProjectDefectsSection } from '../defects/ProjectDefectsSection';
import { ProjectFilesSection } from '../files/ProjectFilesSection';
import { ProjectFormsSection } from '../forms/ProjectFormsSection';
import { ProjectHeader } from './ProjectHeader';
import { ProjectOverviewSection } from './ProjectOverviewSection';

// A section's `Component` takes `project` and `renderHeader(actions)`, and renders a whole Screen.
const SECTIONS = [
    { name: 'overview', icon: 'info', Component: ProjectOverviewSection },
    { name: 'appointments', icon: 'calendar', Component: ProjectAppointmentsSection },
    { name: 'files', icon: 'folder', Component: ProjectFilesSection },
    { name: 'defects', icon: 'alert-triangle', Component: ProjectDefectsSection },
    { name: 'forms', icon: 'clipboard', Component: ProjectFormsSection },
];
const CHAT_SHORTCUT = { name: 'chat', icon: 'message-circle' };

export function ProjectDetailScreen({ route, navigation }) {
    const { t } = useTranslation();
    const query = useProject(route.params.projectId);
    const section = SECTIONS.find(({ name }) => name === route.params.section) ?? SECTIONS[0];

    function selectSection({ name }) {
        if (name === CHAT_SHORTCUT.name) {
            navigation.navigate('ChatThread', { channelId: route.params.projectId });
        } else {
            navigation.setParams({ section: name });
        }
    }

    function renderHeader(actions) {
        return (
            <ProjectHeader
                project={query.data}
                sections={[...SECTIONS, CHAT_SHORTCUT]}
                selectedSection={section}
                onSelectSection={selectSection}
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
