import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { colors, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useMessageError } from '../../hooks/useMessages';
import { useMessageWrites } from '../../hooks/useMessageWrites';
import { describeError } from '../../i18n/errorText';
import { joinDetails } from '../../utils/text';

export function SendFailure({ message, onDiscard }) {
    const { t } = useTranslation();
    const error = useMessageError(message.id);
    const { retryMessage } = useMessageWrites();
    const retry = useAction(() => retryMessage(message));
    return (
        <View style={styles.container}>
            <AppText role="alert" variant="chip" color={colors.danger} style={styles.reason}>
                {joinDetails([t('sync.state.failed'), error && describeError(t, error)])}
            </AppText>
            <View style={styles.buttons}>
                <Button compact variant="danger" icon="trash-2" label={t('common.discard')} onPress={onDiscard} />
                <Button compact variant="white" icon="refresh-cw" label={t('common.retry')} onPress={retry.run} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: 6, paddingVertical: spacing.xs, paddingHorizontal: spacing.gutter },
    reason: { textAlign: 'right' },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
