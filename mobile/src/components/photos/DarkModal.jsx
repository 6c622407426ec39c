import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Screen } from '../Screen';
import { ToastHost } from '../ToastHost';

/** A dark Screen above the app. A Modal is its own native window, so it hosts its own gestures, sheets and toasts. */
export function DarkModal({ onRequestClose, children }) {
    return (
        <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onRequestClose}>
            <GestureHandlerRootView>
                <BottomSheetModalProvider>
                    <Screen dark>{children}</Screen>
                </BottomSheetModalProvider>
                <ToastHost />
            </GestureHandlerRootView>
        </Modal>
    );
}
