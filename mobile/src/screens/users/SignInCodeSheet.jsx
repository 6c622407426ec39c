import { getIdentifier } from '@chalkline/domain/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconText } from '../../components/IconText';
import { Sheet } from '../../components/Sheet';
import { colors, radii, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useRuntime';
import { useOrganization } from '../../hooks/useWorkspace';

/** Shows a new sign-in code. Children are further buttons. */
export function SignInCodeSheet({ user, signInCode, onClose, children }) {
    const { t, i18n } = useTranslation();
    const shareText = useAction(useServices().sharing.shareText);
    const message = t('users.code.shareText', {
        lng: user.locale ?? i18n.language,
        name: user.displayName,
        organization: useOrganization().name,
        identifier: getIdentifier(user),
        signInCode,
    });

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
                <Button icon="share" label={t('users.code.share')} onPress={() => shareText.run(message)} />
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
