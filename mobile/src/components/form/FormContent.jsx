import { createContext, useContext, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../constants/theme';
import { BOTTOM_BAR_HEIGHT } from '../BottomBar';
import { useScrollProps } from '../useScrollProps';

const ScrollToViewContext = createContext(null);

export function useScrollToView() {
    return useContext(ScrollToViewContext);
}

/** A column of fields that keeps the focused one, or the first invalid one, in view. */
export function FormContent({ children, ...options }) {
    const scrollProps = useScrollProps(options);
    const scrollViewRef = useRef(null);
    const columnRef = useRef(null);

    function scrollToView(view) {
        view.measureLayout(columnRef.current, (x, y) => scrollViewRef.current.scrollTo({ y }));
    }

    return (
        <KeyboardAwareScrollView ref={scrollViewRef} bottomOffset={BOTTOM_BAR_HEIGHT + 2 * spacing.lg} {...scrollProps}>
            <View ref={columnRef} collapsable={false} style={styles.column}>
                <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
            </View>
        </KeyboardAwareScrollView>
    );
}

const styles = StyleSheet.create({
    column: { gap: 14 },
});
