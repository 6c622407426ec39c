import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { AppointmentList } from './AppointmentList';

export function AgendaScreen() {
    const { t } = useTranslation();
    return (
        <Screen>
            <Header title={t('appointments.title')} subtitle={t('appointments.allProjects')} />
            <AppointmentList />
        </Screen>
    );
}
