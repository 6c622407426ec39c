import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useTimesheetPeriod } from '../../hooks/useDeletion';

/** Opens the timesheet of all the user's hours, and renders nothing for a user without any. */
export function TimesheetButton({ userId, onOpen }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const period = useTimesheetPeriod(userId);

    function openTimesheet() {
        onOpen?.();
        navigation.navigate('Timesheet', { userId, ...period });
    }

    return period && <Button icon="download" label={t('deletion.requests.saveTimesheet')} onPress={openTimesheet} />;
}
