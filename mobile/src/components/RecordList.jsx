import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useWorkspace } from '../hooks/useWorkspace';
import { QueryPlaceholder } from './QueryPlaceholder';
import { useScrollProps } from './useScrollProps';

function ItemSeparator() {
    return <View style={styles.separator} />;
}

/** A list of cards with its loading, error and empty states. It loads further pages of a `usePagedRecordQuery`. */
export function RecordList({
    query,
    items = query.data,
    renderItem,
    header,
    emptyState,
    overlapsHeader,
    bottomClearance,
    ...listProps
}) {
    const { sync } = useWorkspace();
    const scrollProps = useScrollProps({ overlapsHeader, bottomClearance, onRefresh: sync.syncNow });
    return (
        <FlashList
            {...scrollProps}
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => renderItem(item)}
            ItemSeparatorComponent={ItemSeparator}
            ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
            ListEmptyComponent={<QueryPlaceholder query={query}>{emptyState}</QueryPlaceholder>}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            onEndReached={query.loadMore}
            onEndReachedThreshold={1}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.md, marginBottom: spacing.md },
    separator: { height: spacing.md },
});
