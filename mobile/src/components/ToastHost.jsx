import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, shadows, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

function ToastCard({ icon, tone, text1, isVisible, onPress }) {
    return (
        isVisible && (
            <Card role="alert" onPress={onPress} style={styles.card}>
                <IconTile icon={icon} tone={tone} size={36} round />
                <AppText variant="control" color={colors.onDark} style={styles.message}>
                    {text1}
                </AppText>
            </Card>
        )
    );
}

const TOAST_RENDERERS = {
    success: (props) => <ToastCard {...props} icon="check" tone="green" />,
    error: (props) => <ToastCard {...props} icon="alert-circle" tone="red" />,
};

export function ToastHost() {
    const insets = useSafeAreaInsets();
    return <Toast config={TOAST_RENDERERS} topOffset={insets.top + 60} />;
}

const styles = StyleSheet.create({
    card: {
        maxWidth: '92%',
        flexDirection: 'row',
        alignItems: 'center',
        padding: 10,
        paddingRight: spacing.lg,
        backgroundColor: colors.darkCard,
        boxShadow: shadows.floating,
    },
    message: { flexShrink: 1 },
});
