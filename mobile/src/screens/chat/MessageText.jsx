import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, Text } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, fonts, spacing } from '../../constants/theme';
import { showError } from '../../utils/feedback';
import { splitLinks } from './messageLinks';

export function MessageText({ text, isOwn, onLongPress }) {
    const { t } = useTranslation();
    const openLink = (url) => Linking.openURL(url).catch(() => showError(t('chat.linkFailed')));
    return (
        <AppText variant="rowTitle" color={isOwn ? colors.onDark : colors.text} style={styles.text}>
            {splitLinks(text).map((part, index) =>
                part.url ? (
                    <Text
                        key={index}
                        role="link"
                        onPress={() => openLink(part.url)}
                        onLongPress={onLongPress}
                        style={[styles.link, !isOwn && styles.linkOnCard]}
                    >
                        {part.text}
                    </Text>
                ) : (
                    part.text
                ),
            )}
        </AppText>
    );
}

const styles = StyleSheet.create({
    text: { paddingTop: spacing.xs, paddingHorizontal: spacing.sm, fontFamily: fonts.regular },
    link: { textDecorationLine: 'underline' },
    linkOnCard: { color: colors.primary },
});
