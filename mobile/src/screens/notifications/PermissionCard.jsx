import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';

/** Explains alerts before the system's prompt, which iOS shows only once. After a refusal it links to the settings. */
export function PermissionCard({ permission, onRequest, onDismiss }) {
    const { t } = useTranslation();
    const request = useAction(onRequest);
    const isDenied = permission === 'denied';
    return (
        <Card style={styles.card}>
            <ListRow
                icon={isDenied ? 'bell-off' : 'bell'}
                tone={isDenied ? 'amber' : 'blue'}
                title={t(`notifications.permission.${permission}.title`)}
                subtitle={t(`notifications.permission.${permission}.message`)}
            />
            <ButtonRow>
                {onDismiss && (
                    <Button compact variant="text" label={t('notifications.permission.notNow')} onPress={onDismiss} />
                )}
                <Button
                    compact
                    variant="secondary"
                    label={isDenied ? t('common.openSettings') : t('notifications.permission.allow')}
                    onPress={() => (isDenied ? Linking.openSettings() : request.run())}
                />
            </ButtonRow>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, padding: spacing.md, paddingTop: 2 },
});
