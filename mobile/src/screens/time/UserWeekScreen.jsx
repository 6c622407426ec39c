import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { useUserLookup } from '../../hooks/useUsers';
import { WeekSection } from './WeekSection';

export function UserWeekScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { userId, date } = route.params;
    const getUser = useUserLookup();

    const renderHeader = (headerProps, { from, to }) => (
        <Header
            title={getUser(userId).displayName}
            subtitle={t('time.week.title')}
            actions={
                <IconButton
                    icon="share"
                    label={t('team.timesheet.title')}
                    onPress={() => navigation.navigate('Timesheet', { from, to, userId })}
                />
            }
            {...headerProps}
        />
    );

    return <WeekSection userId={userId} initialDate={date} renderHeader={renderHeader} />;
}
