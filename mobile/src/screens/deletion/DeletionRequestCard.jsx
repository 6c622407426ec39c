import { getIdentifier } from '@chalkline/domain/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { ListRow } from '../../components/ListRow';
import { spacing, tones } from '../../constants/theme';
import { useDeletionDates } from '../../hooks/useDeletion';
import { joinDetails } from '../../utils/text';
import { TimesheetButton } from './TimesheetButton';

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
                    <View style={styles.buttons}>
                        <TimesheetButton userId={user.id} />
                        <Button
                            variant="danger"
                            icon="trash-2"
                            label={t('deletion.requests.eraseNow')}
                            onPress={onErase}
                        />
                    </View>
                </>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm, paddingTop: 6 },
    buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
