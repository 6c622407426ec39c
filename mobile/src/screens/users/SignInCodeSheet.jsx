import { getIdentifier } from '@chalkline/domain/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconText } from '../../components/IconText';
import { Sheet } from '../../components/Sheet';
import { colors, radii, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useInvitationText } from '../../hooks/useInvitationText';
import { useServices } from '../../hooks/useRuntime';

/** Shows a new sign-in code. Children are further buttons. */
export function SignInCodeSheet({ user, signInCode, onClose, children }) {
    const { t } = useTranslation();
    const shareText = useAction(useServices().sharing.shareText);
    const getInvitationText = useInvitationText();
    return (
        <Sheet title={t('users.code.title', { name: user.displayName })} onClose={onClose}>
            <View style={styles.codeBox}>
                <AppText selectable variant="display" color={colors.primary} centered style={styles.code}>
                    {signInCode}
                </AppText>
                <IconText icon="user" variant="body" color={colors.text} numberOfLines={2}>
                    {getIdentifier(user)}
                </IconText>
            </View>
            <AppText secondary>{t('users.code.message')}</AppText>
            <View style={styles.buttons}>
                <Button
                    icon="share"
                    label={t('users.code.share')}
                    onPress={() => shareText.run(getInvitationText({ user, signInCode }))}
                />
                {children}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    codeBox: {
        alignItems: 'center',
        gap: spacing.xs,
        paddingVertical: spacing.xl,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors.tint,
    },
    code: { fontSize: 24, letterSpacing: 1 },
    buttons: { gap: spacing.sm },
});
