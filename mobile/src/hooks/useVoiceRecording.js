import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';
import { createRecordingStore } from '../stores/recordingStore';
import { useErrorHandler } from './useErrorHandler';
import { useServices } from './useRuntime';
import { useWorkspace } from './useWorkspace';

const SAMPLE_INTERVAL_MS = 100;

/** Returns a recording store. Whatever ends a recording without the user's choice keeps its clip as a draft. */
export function useVoiceRecording(draftName, onNotice) {
    const services = useServices();
    const workspace = useWorkspace();
    const navigation = useNavigation();
    const handleError = useErrorHandler();
    const { useRecorder } = services.audio;
    const recorder = useRecorder();
    const store = useMemo(
        () => createRecordingStore(services, workspace, { recorder, draftName }),
        [services, workspace, recorder, draftName],
    );
    const isRecording = useStore(store, ({ status }) => status === 'recording');
    const handleNotice = useEffectEvent(onNotice);

    useEffect(() => {
        store.restoreClip().catch(handleError);
        return store.subscribeToNotices((notice) => handleNotice(notice));
    }, [store, handleError]);

    useEffect(() => {
        if (!isRecording) {
            return undefined;
        }
        const keepClip = () => store.keepClip().catch(handleError);
        const timer = setInterval(() => store.sampleRecorder() || keepClip(), SAMPLE_INTERVAL_MS);
        const subscriptions = [
            services.appState.subscribe((isForeground) => isForeground || keepClip()),
            navigation.addListener('blur', keepClip),
        ];
        return () => {
            clearInterval(timer);
            subscriptions.forEach((unsubscribe) => unsubscribe());
        };
    }, [isRecording, store, services, navigation, handleError]);

    // The recorder is released with the screen, so its file must be complete first.
    usePreventRemove(isRecording, async ({ data }) => {
        await store.keepClip().catch(handleError);
        navigation.dispatch(data.action);
    });

    return store;
}
