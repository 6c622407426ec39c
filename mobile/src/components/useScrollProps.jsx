import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { useScrollOffset } from './Screen';

/** The props that every scrolling content shares. `overlapsHeader` starts the content at the header's edge. */
export function useScrollProps({ overlapsHeader, bottomClearance = 0, onRefresh }) {
    const scrollOffset = useScrollOffset();
    const bottomInset = useBottomInset();
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function handleRefresh() {
        setIsRefreshing(true);
        await onRefresh();
        setIsRefreshing(false);
    }

    return {
        keyboardShouldPersistTaps: 'handled',
        scrollEventThrottle: 16,
        onScroll: (event) => scrollOffset.set(event.nativeEvent.contentOffset.y),
        refreshControl: onRefresh && (
            <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} colors={[colors.primary]} />
        ),
        contentContainerStyle: {
            paddingTop: overlapsHeader ? 0 : spacing.lg,
            paddingHorizontal: spacing.gutter,
            paddingBottom: bottomInset + bottomClearance + spacing.lg,
        },
    };
}
