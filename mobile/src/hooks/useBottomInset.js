import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TAB_BAR_HEIGHT } from '../constants/theme';

/** The height at the bottom of the screen that the home bar and, on a tab, the floating tab bar cover. */
export function useBottomInset() {
    const { bottom } = useSafeAreaInsets();
    const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
    return isInTab ? Math.max(bottom, spacing.md) + TAB_BAR_HEIGHT : bottom;
}
