import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ToastHost } from './components/ToastHost';
import { fontAssets } from './constants/fontAssets';
import { RuntimeContext } from './hooks/useRuntime';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { CrashBoundary } from './screens/failure/CrashBoundary';
import { FailureScreen } from './screens/failure/FailureScreen';

preventAutoHideAsync();

export function App({ runtime }) {
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    const { status, workspace } = useStore(runtime.sessionStore);
    const isReady = status !== 'starting' && (areFontsLoaded || Boolean(fontError));

    useEffect(() => {
        runtime.start();
    }, [runtime]);

    useEffect(() => {
        if (isReady) {
            hideSplashScreen();
        }
    }, [isReady]);

    if (!isReady) {
        return null;
    }
    return (
        <GestureHandlerRootView>
            <RuntimeContext value={runtime}>
                <I18nextProvider i18n={runtime.i18n}>
                    <SafeAreaProvider>
                        <KeyboardProvider>
                            <StatusBar style="light" />
                            <CrashBoundary onError={runtime.services.crashReporter.reportError}>
                                {status === 'failed' && <FailureScreen onRetry={runtime.start} />}
                                {status === 'signedOut' && <SignedOutNavigator />}
                                {status === 'signedIn' && <SignedInNavigator workspace={workspace} />}
                            </CrashBoundary>
                            <ToastHost />
                        </KeyboardProvider>
                    </SafeAreaProvider>
                </I18nextProvider>
            </RuntimeContext>
        </GestureHandlerRootView>
    );
}
