import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';

const SheetContext = createContext(false);

export function useIsInSheet() {
    return useContext(SheetContext);
}

function Backdrop(props) {
    return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />;
}

/** A bottom sheet that is open while it is mounted. `closeLabel` puts a labelled button in place of the ×. */
export function Sheet({ title, closeLabel, onClose, footer, children }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const modalRef = useRef(null);

    useEffect(() => {
        Keyboard.dismiss();
        modalRef.current.present();
    }, []);

    // Android calls the newest listener first. Subscribing once keeps that the listener of the top sheet.
    const handleBackPress = useEffectEvent(() => onClose());
    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handleBackPress();
            return true;
        });
        return () => subscription.remove();
    }, []);

    return (
        <BottomSheetModal
            ref={modalRef}
            accessible={false}
            stackBehavior="push"
            topInset={insets.top + spacing.xxl}
            keyboardBlurBehavior="restore"
            backdropComponent={Backdrop}
            backgroundStyle={styles.background}
            handleIndicatorStyle={styles.handle}
            // The closing animation also ends in onDismiss after an unmount, when another sheet may be open.
            onDismiss={() => modalRef.current && onClose()}
        >
            <BottomSheetScrollView aria-modal stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
                <View>
                    <View style={styles.header}>
                        <AppText variant="heading" role="heading" style={styles.title}>
                            {title}
                        </AppText>
                        {closeLabel ? (
                            <Button compact label={closeLabel} onPress={onClose} />
                        ) : (
                            <IconButton
                                icon="x"
                                label={t('common.close')}
                                size={36}
                                color={colors.text}
                                fill={colors.fill}
                                onPress={onClose}
                            />
                        )}
                    </View>
                </View>
                <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
                    <SheetContext value>{children}</SheetContext>
                    {footer}
                </View>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}

const styles = StyleSheet.create({
    background: { borderRadius: radii.header, backgroundColor: colors.card },
    handle: { width: 40, backgroundColor: colors.divider },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.gutter,
        paddingBottom: spacing.md,
        backgroundColor: colors.card,
    },
    title: { flex: 1 },
    content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
