import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { colors, radii, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useRuntime';
import { useWorkspace } from '../../hooks/useWorkspace';

// A Modal is its own native window, so it hosts its own gestures and sheets.
function ModalScreen({ onRequestClose, children }) {
    return (
        <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onRequestClose}>
            <GestureHandlerRootView>
                <BottomSheetModalProvider>
                    <Screen>{children}</Screen>
                </BottomSheetModalProvider>
            </GestureHandlerRootView>
        </Modal>
    );
}

function SignatureLine() {
    const { formatDate, getToday } = useFormatters();
    return (
        <View style={styles.guide}>
            <Icon name="x" color={colors.inputBorder} />
            <AppText variant="caption" secondary style={styles.line}>
                {formatDate(getToday(), 'dayMonthYear')}
            </AppText>
        </View>
    );
}

/**
 * Calls `onSave({ storageKey })` once the signature is on disk. It is a Modal and not a Sheet, because a stroke must
 * neither scroll nor dismiss it.
 */
export function SignatureModal({ title, subtitle, onSave, onClose }) {
    const { t } = useTranslation();
    const { SignaturePad } = useServices().components;
    const { unsentMedia } = useWorkspace();
    const padRef = useRef(null);
    const [errorText, setErrorText] = useState(null);
    const [hasStrokes, setHasStrokes] = useState(false);
    const [isConfirming, setIsConfirming] = useState(false);

    const closeSheet = () => setIsConfirming(false);
    const requestClose = () => (hasStrokes ? setIsConfirming(true) : onClose());

    function handleStrokeStart() {
        setErrorText(null);
        setHasStrokes(true);
    }

    function clearPad() {
        padRef.current.clear();
        setHasStrokes(false);
    }

    const save = useAction(
        async (pngBase64) => {
            if (!pngBase64) {
                setErrorText(t('forms.signature.empty'));
                return;
            }
            onSave(await unsentMedia.importBase64(pngBase64, 'png'));
            onClose();
        },
        { onError: () => setErrorText(t('errors.codes.unknown')) },
    );

    return (
        <ModalScreen onRequestClose={isConfirming ? closeSheet : requestClose}>
            <Header leading="close" onLeadingPress={requestClose} title={title} subtitle={subtitle} />
            <View style={styles.content}>
                <View style={styles.pad}>
                    <SignaturePad
                        ref={padRef}
                        onStrokeStart={handleStrokeStart}
                        onRead={save.run}
                        onError={() => setErrorText(t('forms.signature.unavailable'))}
                    />
                    <SignatureLine />
                </View>
                <View style={styles.notice}>
                    {errorText ? (
                        <Banner message={errorText} />
                    ) : (
                        <AppText secondary centered>
                            {t('forms.signature.hint')}
                        </AppText>
                    )}
                </View>
            </View>
            <BottomBar>
                <Button variant="secondary" icon="rotate-ccw" label={t('forms.signature.clear')} onPress={clearPad} />
                <Button
                    icon="check"
                    label={t('common.done')}
                    isBusy={save.isPending}
                    onPress={() => padRef.current.read()}
                />
            </BottomBar>
            {isConfirming && (
                <ConfirmSheet
                    destructive
                    title={t('forms.signature.discardTitle')}
                    message={t('forms.signature.discardMessage')}
                    confirmLabel={t('common.discard')}
                    onConfirm={onClose}
                    onClose={closeSheet}
                />
            )}
        </ModalScreen>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.gutter },
    pad: {
        flex: 1,
        maxHeight: 360,
        borderRadius: radii.leadCard,
        borderWidth: 1,
        borderColor: colors.inputBorder,
        backgroundColor: colors.card,
        overflow: 'hidden',
    },
    guide: {
        position: 'absolute',
        left: spacing.xxl,
        right: spacing.xxl,
        bottom: '18%',
        gap: spacing.xs,
        pointerEvents: 'none',
    },
    line: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.inputBorder },
    // The first stroke removes an error, and the pad must not move under the finger.
    notice: { minHeight: 80 },
});
