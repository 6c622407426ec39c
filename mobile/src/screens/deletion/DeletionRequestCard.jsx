import { addDaysToDate } from '@chalkline/domain/dates';
import { getIdentifier } from '@chalkline/domain/users';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { ListRow } from '../../components/ListRow';
import { spacing, tones } from '../../constants/theme';
import { useDeletionDates } from '../../hooks/useDeletion';
import { useFormatters } from '../../hooks/useFormatters';
import { useOrganization } from '../../hooks/useWorkspace';
import { joinDetails } from '../../utils/text';

// A missing-entry request can reach back to before the organization was set up.
const TIMESHEET_LEAD_DAYS = 366;

function TimesheetButton({ userId }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { getToday } = useFormatters();
    const from = addDaysToDate(useOrganization().createdAt.slice(0, 10), -TIMESHEET_LEAD_DAYS);
    return (
        <Button
            icon="download"
            label={t('deletion.requests.saveTimesheet')}
            style={styles.button}
            onPress={() => navigation.navigate('Timesheet', { userId, from, to: getToday() })}
        />
    );
}

export function DeletionRequestCard({ user, isLastAdmin, onErase }) {
    const { t } = useTranslation();
    const dates = useDeletionDates(user);
    return (
        <Card style={styles.card}>
            <ListRow
                leading={<Avatar user={user} />}
                title={user.displayName}
                subtitle={joinDetails([t(`common.roles.${user.role}`), getIdentifier(user), user.personnelNumber])}
            />
            <IconText icon="calendar" variant="body" numberOfLines={2}>
                {t('deletion.requests.requestedOn', dates)}
            </IconText>
            {isLastAdmin ? (
                <Banner tone="amber" message={t('deletion.lastAdmin')} />
            ) : (
                <>
                    <IconText icon="clock" variant="body" color={tones.amber.text} numberOfLines={2}>
                        {t('deletion.requests.dueOn', dates)}
                    </IconText>
                    <TimesheetButton userId={user.id} />
                    <Button variant="danger" icon="trash-2" label={t('deletion.requests.eraseNow')} onPress={onErase} />
                </>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm, paddingTop: 6 },
    button: { marginTop: spacing.sm },
});
