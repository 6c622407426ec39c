import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { isLocalKey } from '../storage/unsentMedia';
import { showError } from '../utils/feedback';
import { useErrorHandler } from './useErrorHandler';
import { useServices } from './useRuntime';
import { useWorkspace } from './useWorkspace';

const IDLE_STATE = { playback: null, status: 'idle', positionS: 0 };

// One store for the app: one clip plays at a time, and it plays on while its row scrolls out of the list.
const playbackStore = createStore(() => IDLE_STATE);

// An unsent clip changes its key when it is uploaded, so its waveform identifies it.
function isSameClip(playingClip, clip) {
    return isLocalKey(playingClip.storageKey)
        ? playingClip.levels.join() === clip.levels.join()
        : playingClip.storageKey === clip.storageKey;
}

function isCurrent(playback) {
    return playbackStore.getState().playback === playback;
}

export function stopPlayback() {
    const { playback } = playbackStore.getState();
    playbackStore.setState(IDLE_STATE);
    playback?.unsubscribeFromBlur();
    playback?.player?.release();
}

/** Plays the voice attachment `clip`. `status` is 'idle', 'loading', 'playing' or 'paused'. */
export function useVoicePlayback(clip) {
    const { t } = useTranslation();
    const { audio } = useServices();
    const { mediaCache } = useWorkspace();
    const navigation = useNavigation();
    const handleError = useErrorHandler();
    const state = useStore(playbackStore, (current) =>
        current.playback && isSameClip(current.playback.clip, clip) ? current : IDLE_STATE,
    );
    const { status, positionS } = state;
    const isLoaded = status === 'playing' || status === 'paused';

    function handleFailure(playback, error) {
        if (!isCurrent(playback)) {
            return;
        }
        stopPlayback();
        if (error.code === 'network') {
            showError(t('voice.notDownloaded'));
        } else {
            handleError(error);
        }
    }

    function handleStatus(playback, update) {
        if (update.error) {
            handleFailure(playback, update.error);
        } else if (update.hasFinished) {
            stopPlayback();
        } else if (playbackStore.getState().status !== 'loading') {
            playbackStore.setState({ status: update.isPlaying ? 'playing' : 'paused', positionS: update.positionS });
        }
    }

    // Another clip or a recording can take over during each await.
    async function loadAndPlay(playback, startS) {
        const path = await mediaCache.loadPath({ storageKey: clip.storageKey, variant: 'original', extension: 'm4a' });
        if (!isCurrent(playback)) {
            return;
        }
        const player = await audio.openPlayer(path, (update) => handleStatus(playback, update));
        if (!isCurrent(playback)) {
            player.release();
            return;
        }
        playback.player = player;
        if (startS > 0) {
            await player.seekTo(startS);
        }
        if (isCurrent(playback)) {
            player.play();
            playbackStore.setState({ status: 'playing' });
        }
    }

    function startPlayback(startS) {
        stopPlayback();
        const playback = { clip, player: null, unsubscribeFromBlur: navigation.addListener('blur', stopPlayback) };
        playbackStore.setState({ playback, status: 'loading', positionS: startS });
        loadAndPlay(playback, startS).catch((error) => handleFailure(playback, error));
    }

    async function controlPlayer(changes, runCommand) {
        playbackStore.setState(changes);
        try {
            await runCommand(state.playback.player);
        } catch (error) {
            handleFailure(state.playback, error);
        }
    }

    function togglePlayback() {
        const actionsByStatus = {
            idle: () => startPlayback(0),
            loading: stopPlayback,
            playing: () => controlPlayer({ status: 'paused' }, (player) => player.pause()),
            paused: () => controlPlayer({ status: 'playing' }, (player) => player.play()),
        };
        actionsByStatus[status]();
    }

    function seekTo(requestedS) {
        const targetS = Math.min(Math.max(requestedS, 0), clip.durationS);
        if (isLoaded) {
            controlPlayer({ positionS: targetS }, (player) => player.seekTo(targetS));
        } else {
            startPlayback(targetS);
        }
    }

    return { status, positionS: Math.min(positionS, clip.durationS), togglePlayback, seekTo };
}
