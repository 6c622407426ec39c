import { Screen } from '../../components/Screen';
import { AppointmentList } from './AppointmentList';

export function ProjectAppointmentsSection({ project, renderHeader }) {
    return (
        <Screen>
            {renderHeader()}
            <AppointmentList project={project} />
        </Screen>
    );
}
