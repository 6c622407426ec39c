import { renderHook } from '@testing-library/react-native';
import * as ExpoAudio from 'expo-audio';
import { audio } from '../../src/services/audio';

jest.mock('expo-audio', () => ({
    ...jest.requireActual('expo-audio/src/RecordingConstants'),
    createAudioPlayer: jest.fn(),
    getRecordingPermissionsAsync: jest.fn(),
    requestRecordingPermissionsAsync: jest.fn(),
    setAudioModeAsync: jest.fn(async () => {}),
    useAudioRecorder: jest.fn(),
}));
jest.mock('../../src/services/files', () => ({ files: { getUri: async (path) => `file:///documents/${path}` } }));

afterEach(() => jest.clearAllMocks());

describe('the permission', () => {
    test('is not requested again once it is granted', async () => {
        ExpoAudio.getRecordingPermissionsAsync.mockResolvedValue({ granted: true });

        expect(await audio.requestPermission()).toBe(true);
        expect(ExpoAudio.requestRecordingPermissionsAsync).not.toHaveBeenCalled();
    });

    test.each([true, false])('follows the answer %s of the prompt', async (granted) => {
        ExpoAudio.getRecordingPermissionsAsync.mockResolvedValue({ granted: false });
        ExpoAudio.requestRecordingPermissionsAsync.mockResolvedValue({ granted });

        expect(await audio.requestPermission()).toBe(granted);
    });
});

describe('the recorder', () => {
    function renderRecorder(status = { canRecord: false }) {
        const nativeRecorder = {
            uri: 'file:///cache/recording.m4a',
            getStatus: () => status,
            prepareToRecordAsync: jest.fn(),
            record: jest.fn(),
            stop: jest.fn(),
        };
        ExpoAudio.useAudioRecorder.mockReturnValue(nativeRecorder);
        return { nativeRecorder, recorder: renderHook(audio.useRecorder).result.current };
    }

    test('records AAC in m4a on both platforms, with metering', () => {
        renderRecorder();

        expect(ExpoAudio.useAudioRecorder.mock.lastCall[0]).toMatchObject({
            extension: '.m4a',
            isMeteringEnabled: true,
            android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
            ios: { outputFormat: ExpoAudio.IOSOutputFormat.MPEG4AAC },
        });
    });

    test('allows recording in the audio mode, prepares, and records for at most 5 minutes', async () => {
        const { recorder, nativeRecorder } = renderRecorder();

        await recorder.start();

        expect(ExpoAudio.setAudioModeAsync.mock.lastCall[0]).toMatchObject({
            allowsRecording: true,
            playsInSilentMode: true,
        });
        expect(nativeRecorder.prepareToRecordAsync).toHaveBeenCalledTimes(1);
        expect(nativeRecorder.record).toHaveBeenCalledWith({ forDuration: 300 });
    });

    test('is not prepared twice', async () => {
        const { recorder, nativeRecorder } = renderRecorder({ canRecord: true });

        await recorder.start();

        expect(nativeRecorder.prepareToRecordAsync).not.toHaveBeenCalled();
    });

    test('reports a microphone that does not start', async () => {
        const { recorder, nativeRecorder } = renderRecorder();
        nativeRecorder.prepareToRecordAsync.mockRejectedValue(new Error('Failed to configure audio session'));

        await expect(recorder.start()).rejects.toMatchObject({ code: 'microphone_unavailable' });
    });

    test.each([
        [undefined, 0],
        [-160, 0],
        [-25, 50],
        [3, 100],
    ])('converts %s dB to the level %i', (metering, level) => {
        const { recorder } = renderRecorder({ isRecording: true, durationMillis: 1200, metering });

        expect(recorder.getStatus()).toEqual({ isRecording: true, durationMs: 1200, level });
    });

    test('leaves the recording mode when it stops', async () => {
        const { recorder, nativeRecorder } = renderRecorder();

        await recorder.stop();

        expect(nativeRecorder.stop).toHaveBeenCalledTimes(1);
        expect(ExpoAudio.setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
    });

    test('returns its file even if the audio mode cannot be changed', async () => {
        const { recorder, nativeRecorder } = renderRecorder();
        ExpoAudio.setAudioModeAsync.mockRejectedValueOnce(new Error('A call is active'));

        expect(await recorder.stop()).toBe(nativeRecorder.uri);
    });
});

describe('the player', () => {
    async function openPlayer() {
        const subscription = { remove: jest.fn() };
        const nativePlayer = {
            addListener: jest.fn(() => subscription),
            pause: jest.fn(),
            seekTo: jest.fn(),
            remove: jest.fn(),
            release: jest.fn(),
        };
        ExpoAudio.createAudioPlayer.mockReturnValue(nativePlayer);
        const onStatus = jest.fn();
        const player = await audio.openPlayer('clip.m4a', onStatus);
        const [, emitStatus] = nativePlayer.addListener.mock.calls.find(([name]) => name === 'playbackStatusUpdate');
        return { player, nativePlayer, subscription, onStatus, emitStatus };
    }

    test('opens the file in a mode that plays on a silenced phone', async () => {
        await openPlayer();

        expect(ExpoAudio.createAudioPlayer.mock.lastCall[0]).toEqual({ uri: 'file:///documents/clip.m4a' });
        expect(ExpoAudio.setAudioModeAsync.mock.lastCall[0]).toMatchObject({
            allowsRecording: false,
            playsInSilentMode: true,
        });
    });

    test('reports its progress', async () => {
        const { onStatus, emitStatus } = await openPlayer();

        emitStatus({ currentTime: 2.5, playing: true, didJustFinish: false, error: null });

        expect(onStatus).toHaveBeenCalledWith({ positionS: 2.5, isPlaying: true, hasFinished: false, error: null });
    });

    test('reports a file that does not decode', async () => {
        const { onStatus, emitStatus } = await openPlayer();

        emitStatus({ currentTime: 0, playing: false, didJustFinish: false, error: 'Source error' });

        expect(onStatus.mock.lastCall[0].error.code).toBe('playback_failed');
    });

    test('seeks without tolerance', async () => {
        const { player, nativePlayer } = await openPlayer();

        await player.seekTo(7);

        expect(nativePlayer.seekTo).toHaveBeenCalledWith(7, 0, 0);
    });

    test('is released without a pause, which would deactivate the audio session', async () => {
        const { player, nativePlayer, subscription } = await openPlayer();

        player.release();

        expect(subscription.remove).toHaveBeenCalledTimes(1);
        expect(nativePlayer.release).toHaveBeenCalledTimes(1);
        expect(nativePlayer.pause).not.toHaveBeenCalled();
    });
});
