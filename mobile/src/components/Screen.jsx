import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { colors } from '../constants/theme';

const ScrollOffsetContext = createContext(null);

/** The scroll offset of the screen's content, which its Header follows. */
export function useScrollOffset() {
    return useContext(ScrollOffsetContext);
}

/** The root of every screen: a Header, then a ScrollContent, FormContent or RecordList, then an optional BottomBar. */
export function Screen({ dark, children }) {
    const scrollOffset = useSharedValue(0);
    return (
        <ScrollOffsetContext value={scrollOffset}>
            <View style={[styles.screen, dark && styles.dark]}>{children}</View>
        </ScrollOffsetContext>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
    dark: { backgroundColor: colors.darkPage },
});
