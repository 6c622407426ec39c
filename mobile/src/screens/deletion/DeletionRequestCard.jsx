import { getIdentifier } from '@chalkline/domain/users';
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
import { joinDetails } from '../../utils/text';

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
                    <Button
                        variant="danger"
                        icon="trash-2"
                        label={t('deletion.requests.eraseNow')}
                        style={styles.button}
                        onPress={onErase}
                    />
                </>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm, paddingTop: 6 },
    button: { marginTop: spacing.sm },
});
