import { resampleLevels } from '@chalkline/domain/chat';
import { MAX_VOICE_DURATION_S, MAX_VOICE_LEVEL_COUNT } from '@chalkline/domain/limits';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createEmitter } from '../utils/emitter';

const MIN_DURATION_MS = 500;
const IDLE_STATE = { status: 'idle', isLocked: false, durationMs: 0, levels: [], clip: null };

/**
 * One composer's voice recording. `status` is 'idle', 'starting', 'recording', 'stopping', or 'stopped' with a
 * `clip` that is saved as the draft `draftName`. `isLocked` means that no finger holds the button.
 * A notice is 'denied', 'tooShort' or 'limitReached'.
 */
export function createRecordingStore({ audio }, { drafts, unsentMedia }, { recorder, draftName }) {
    const store = createStore(() => IDLE_STATE);
    const notices = createEmitter();
    // A finger can lift before the recorder has started.
    const runInOrder = pLimit(1);

    async function restoreClip() {
        const clip = await drafts.loadDraft(draftName);
        if (clip) {
            store.setState({ status: 'stopped', clip });
        }
    }

    async function startRecording({ isLocked }) {
        if (store.getState().status !== 'idle') {
            return;
        }
        if (!(await audio.requestPermission())) {
            notices.emit('denied');
            return;
        }
        store.setState({ status: 'starting', isLocked });
        try {
            await recorder.start();
            store.setState({ status: 'recording' });
        } catch (error) {
            store.setState(IDLE_STATE);
            throw error;
        }
    }

    function lockRecording() {
        store.setState(({ status }) => ({ isLocked: status === 'recording' }));
    }

    /** Stores the recorder's time and level. Returns false if the limit or an interruption has ended the recording. */
    function sampleRecorder() {
        const { isRecording, durationMs, level } = recorder.getStatus();
        // A recorder that has stopped by itself reports a duration of 0.
        store.setState((state) => ({
            durationMs: Math.max(state.durationMs, durationMs),
            levels: [...state.levels, level],
        }));
        return isRecording;
    }

    /** Returns the URI of the recording, or null if none is running. */
    async function stopRecorder() {
        if (store.getState().status !== 'recording') {
            return null;
        }
        sampleRecorder();
        store.setState({ status: 'stopping' });
        return recorder.stop();
    }

    async function importClip(uri) {
        const { durationMs, levels } = store.getState();
        if (durationMs < MIN_DURATION_MS) {
            notices.emit('tooShort');
            return;
        }
        const clip = {
            ...(await unsentMedia.importFile(uri, 'm4a')),
            kind: 'voice',
            durationS: Math.min(Math.round(durationMs / 1000), MAX_VOICE_DURATION_S),
            levels: resampleLevels(levels, MAX_VOICE_LEVEL_COUNT),
        };
        store.setState({ clip });
        if (clip.durationS === MAX_VOICE_DURATION_S) {
            notices.emit('limitReached');
        }
    }

    /** Runs `task`, and then keeps the clip that remains, also after a failure. */
    async function endRecording(task) {
        if (store.getState().status === 'idle') {
            return;
        }
        try {
            await task();
        } finally {
            const { clip } = store.getState();
            store.setState(clip ? { status: 'stopped' } : IDLE_STATE);
            await (clip ? drafts.saveDraft(draftName, clip) : drafts.removeDraft(draftName));
        }
    }

    async function keepClip() {
        const uri = await stopRecorder();
        if (uri) {
            await importClip(uri);
        }
    }

    async function sendClip(onRecorded) {
        await keepClip();
        const { clip } = store.getState();
        if (clip) {
            await onRecorded(clip);
            store.setState(IDLE_STATE);
        }
    }

    async function discardClip() {
        await stopRecorder();
        store.setState(IDLE_STATE);
    }

    return {
        ...store,
        subscribeToNotices: notices.subscribe,
        sampleRecorder,
        restoreClip: () => runInOrder(restoreClip),
        startRecording: (options) => runInOrder(startRecording, options),
        lockRecording: () => runInOrder(lockRecording),
        keepClip: () => runInOrder(endRecording, keepClip),
        sendClip: (onRecorded) => runInOrder(endRecording, () => sendClip(onRecorded)),
        discardClip: () => runInOrder(endRecording, discardClip),
    };
}
