import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useWorkspace } from '../hooks/useWorkspace';
import { useScrollProps } from './useScrollProps';

/** A column of cards. Pulling it down syncs, unless `onRefresh` does something else. */
export function ScrollContent({ children, ...options }) {
    const { sync } = useWorkspace();
    const scrollProps = useScrollProps({ onRefresh: sync.syncNow, ...options });
    return (
        <ScrollView {...scrollProps}>
            <View style={styles.column}>{children}</View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    column: { gap: spacing.md },
});
