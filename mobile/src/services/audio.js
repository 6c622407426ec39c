import { MAX_VOICE_DURATION_S } from '@chalkline/domain/limits';
import {
    createAudioPlayer,
    getRecordingPermissionsAsync,
    RecordingPresets,
    requestRecordingPermissionsAsync,
    setAudioModeAsync,
    useAudioRecorder,
} from 'expo-audio';
import { useMemo } from 'react';
import { files } from './files';

// This preset is AAC in m4a on both platforms. LOW_QUALITY records 3gp on Android, which iOS cannot play.
const RECORDING_OPTIONS = {
    ...RecordingPresets.HIGH_QUALITY,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
};
const PLAYBACK_MODE = { allowsRecording: false, playsInSilentMode: true, interruptionMode: 'doNotMix' };
const RECORDING_MODE = { ...PLAYBACK_MODE, allowsRecording: true };
const SILENCE_DB = -50;
const PROGRESS_INTERVAL_MS = 100;

function createAudioError(code, message) {
    return Object.assign(new Error(message), { code });
}

function toLevel(meteringDb = SILENCE_DB) {
    return Math.round(100 * Math.min(Math.max(1 - meteringDb / SILENCE_DB, 0), 1));
}

function wrapRecorder(recorder) {
    return {
        /** The recorder stops by itself at MAX_VOICE_DURATION_S. */
        async start() {
            try {
                await setAudioModeAsync(RECORDING_MODE);
                // After a failed start, Android's recorder is still prepared and refuses to be prepared again.
                if (!recorder.getStatus().canRecord) {
                    await recorder.prepareToRecordAsync();
                }
                recorder.record({ forDuration: MAX_VOICE_DURATION_S });
            } catch (error) {
                throw createAudioError('microphone_unavailable', error.message);
            }
        },

        /** `isRecording` turns false at the limit and on an interruption, such as a call. `level` is 0 to 100. */
        getStatus() {
            const { isRecording, durationMillis, metering } = recorder.getStatus();
            return { isRecording, durationMs: durationMillis, level: toLevel(metering) };
        },

        /** Resolves to the URI of a temporary file, which the next recording may overwrite. */
        async stop() {
            await recorder.stop();
            // iOS can refuse this during a call, which must not lose the clip. Playback sets its mode again.
            await setAudioModeAsync(PLAYBACK_MODE).catch(() => {});
            return recorder.uri;
        },
    };
}

/** The recorder lives as long as the calling component. */
function useRecorder() {
    const recorder = useAudioRecorder(RECORDING_OPTIONS);
    return useMemo(() => wrapRecorder(recorder), [recorder]);
}

/** `onStatus` receives `{ positionS, isPlaying, hasFinished, error }`. The caller must `release()` the player. */
async function openPlayer(path, onStatus) {
    await setAudioModeAsync(PLAYBACK_MODE);
    const player = createAudioPlayer({ uri: await files.getUri(path) }, { updateInterval: PROGRESS_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', ({ currentTime, playing, didJustFinish, error }) =>
        onStatus({
            positionS: currentTime,
            isPlaying: playing,
            hasFinished: didJustFinish,
            error: error ? createAudioError('playback_failed', error) : null,
        }),
    );
    return {
        play: () => player.play(),
        pause: () => player.pause(),
        // Without the tolerances, iOS may seek to any position nearby.
        seekTo: (positionS) => player.seekTo(positionS, 0, 0),
        // No pause() first: on iOS it deactivates the audio session 100 ms later, under a recording that has begun.
        release() {
            subscription.remove();
            player.remove();
            player.release();
        },
    };
}

// On Android even a needless request pauses the activity, which would end the recording.
async function requestPermission() {
    return (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted;
}

export const audio = { requestPermission, useRecorder, openPlayer };
