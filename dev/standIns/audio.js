import { MAX_VOICE_DURATION_S } from '@chalkline/domain/limits';

// The real recorder's bit rate, so a file's size gives its duration.
const BYTES_PER_SECOND = 8000;
const MAX_DURATION_MS = MAX_VOICE_DURATION_S * 1000;
const PROGRESS_INTERVAL_MS = 100;

/** Records zero bytes. `deviceState.recordingOffsetMs` adds to its time, and `isRecordingInterrupted` ends it. */
function createRecorder(deviceState) {
    let startedAt = 0;

    function getStatus() {
        const { recordingOffsetMs = 0, isRecordingInterrupted = false } = deviceState.getState();
        const durationMs = Math.min(Date.now() - startedAt + recordingOffsetMs, MAX_DURATION_MS);
        const level = Math.round(55 + 40 * Math.sin(durationMs / 90) * Math.cos(durationMs / 410));
        return { isRecording: !isRecordingInterrupted && durationMs < MAX_DURATION_MS, durationMs, level };
    }

    return {
        getStatus,
        async start() {
            startedAt = Date.now();
        },
        async stop() {
            const sizeBytes = Math.ceil((getStatus().durationMs / 1000) * BYTES_PER_SECOND);
            return `data:;base64,${btoa('\0'.repeat(sizeBytes))}`;
        },
    };
}

/** Reports progress without a sound. */
function createPlayer(durationS, onStatus) {
    let positionS = 0;
    let timer;

    function advancePosition() {
        positionS += PROGRESS_INTERVAL_MS / 1000;
        const hasFinished = positionS >= durationS;
        onStatus({ positionS, isPlaying: !hasFinished, hasFinished, error: null });
    }

    return {
        play() {
            timer = setInterval(advancePosition, PROGRESS_INTERVAL_MS);
        },
        async seekTo(targetS) {
            positionS = targetS;
        },
        pause: () => clearInterval(timer),
        release: () => clearInterval(timer),
    };
}

export function createAudioStandIn(deviceState, disk) {
    const recorder = createRecorder(deviceState);
    return {
        requestPermission: async () => deviceState.getState().hasMicrophonePermission,
        useRecorder: () => recorder,
        openPlayer: async (path, onStatus) => createPlayer((await disk.get(path)).length / BYTES_PER_SECOND, onStatus),
    };
}
