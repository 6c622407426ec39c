import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';

/** Scrolls its pills from screen edge to screen edge, or wraps them. */
export function PillRow({ wrap, children }) {
    if (wrap) {
        return <View style={styles.wrapped}>{children}</View>;
    }
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.content}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginVertical: -5 },
    content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: 5 },
});
