import { isRequestError } from '../api/errors';
import { createSocket } from '../api/socket';
import { MEDIA_COLLECTIONS } from '../storage/queries/media';
import { touchesCollections } from '../storage/recordStore';
import { downloadOfflineMedia } from './downloads';
import { pullChanges } from './pull';
import { pushItems } from './push';
import { createRetryLoop } from './retryLoop';
import { updateUnsentChanges } from './unsentChanges';
import { uploadFiles } from './uploads';

const SESSION_ENDED_CLOSE_CODE = 4401;
// A firewall can block the socket, and a dead one can stay open without an event.
const POLL_INTERVAL_MS = 300_000;

/**
 * Schedules three independent loops, so that a small write never waits behind a file:
 * records (post, then pull; the two never overlap), uploads and downloads.
 */
export function createSyncEngine(services, context) {
    const { client, outbox, records, mediaCache, syncStore, onPulled } = context;
    const loopOptions = { clock: services.clock, onError: reportUnexpectedError };
    const recordLoop = createRetryLoop(exchangeRecords, loopOptions);
    const uploadLoop = createRetryLoop(sendFiles, loopOptions);
    const downloadLoop = createRetryLoop(refreshMediaCache, loopOptions);
    const loops = [recordLoop, uploadLoop, downloadLoop];
    // Other users' records always arrive through a pull that the socket triggers, so a gap in it loses nothing.
    const socket = createSocket(services, client, {
        onOpen: runAllLoops,
        onFrame: (frame) => announcesChange(frame) && recordLoop.run(),
        onClose: (code) => code === SESSION_ENDED_CLOSE_CODE && recordLoop.run(),
    });
    const pushContext = { ...context, socket, onUploadAdopted: downloadLoop.run };
    let refusedStorageKeys = new Set();
    let forcedRunCount = 0;
    let pollTimer;
    const subscriptions = [
        outbox.subscribe(publishUnsentChanges),
        records.subscribeToSyncedChanges(handleSyncedChanges),
    ];

    // A busy server delays its hints, which the chat on screen must not wait for.
    function announcesChange({ type, data }) {
        return (
            type === 'sync:changed' || (type === 'message:new' && data.channelId === syncStore.getState().openChannelId)
        );
    }

    function handleSyncedChanges(changedCollections) {
        // A user who lost and regained a project can download its files again.
        if (touchesCollections(changedCollections, ['projects'])) {
            refusedStorageKeys = new Set();
        }
        if (touchesCollections(changedCollections, MEDIA_COLLECTIONS)) {
            downloadLoop.run();
        }
    }

    function reportUnexpectedError(error) {
        if (!isRequestError(error)) {
            services.crashReporter.reportError(error);
        }
    }

    function publishUnsentChanges({ appendedItems } = {}) {
        const { unsentChanges } = syncStore.getState();
        syncStore.setState({ unsentChanges: updateUnsentChanges(outbox, unsentChanges, appendedItems) });
    }

    function shouldTryNetwork() {
        return syncStore.getState().isOnline || forcedRunCount > 0;
    }

    function createAttemptCheck(isDue) {
        return () => isDue && syncStore.getState().isOnline && !client.signal.aborted;
    }

    async function requeueExhaustedItems(items) {
        if (items.length > 0) {
            await outbox.requeueItems(items);
            sendQueuedItems();
        }
    }

    function schedulePoll() {
        if (syncStore.getState().isForeground) {
            pollTimer = services.clock.setTimeout(recordLoop.run, POLL_INTERVAL_MS);
        }
    }

    async function exchangeRecords({ isDue }) {
        services.clock.clearTimeout(pollTimer);
        if (!shouldTryNetwork()) {
            return;
        }
        const exhaustedItems = outbox.listItemsByState('exhausted');
        const wasFailing = syncStore.getState().lastError !== null;
        syncStore.setState({ isSyncing: true });
        try {
            // A write that keeps failing must not stop the phone from receiving.
            const pushError = await pushItems(pushContext, createAttemptCheck(isDue)).catch((error) => error);
            await pullChanges(context);
            await onPulled();
            syncStore.setState({ lastSyncAt: records.getPullState().completedAt, lastError: null });
            await requeueExhaustedItems(exhaustedItems);
            // Files need not wait out their backoff once the server is back, and a failed write may need a new upload.
            if (wasFailing || pushError) {
                uploadLoop.run();
                downloadLoop.run();
            }
            if (pushError) {
                throw pushError;
            }
            schedulePoll();
        } catch (error) {
            syncStore.setState({ lastError: error });
            throw error;
        } finally {
            syncStore.setState({ isSyncing: false });
        }
    }

    async function sendFiles({ isDue }) {
        if (shouldTryNetwork()) {
            await uploadFiles(context, { countsAttempt: createAttemptCheck(isDue), onUploaded: recordLoop.run });
        }
    }

    async function refreshMediaCache() {
        await mediaCache.evictFiles();
        if (shouldTryNetwork()) {
            await downloadOfflineMedia(context, refusedStorageKeys);
        }
    }

    function sendQueuedItems() {
        recordLoop.run();
        uploadLoop.run();
    }

    function runAllLoops() {
        loops.forEach((loop) => loop.run());
    }

    function handleDeviceState(deviceState) {
        syncStore.setState(deviceState);
        const { isOnline, isForeground } = syncStore.getState();
        if (isOnline && isForeground) {
            socket.connect();
        } else {
            socket.disconnect();
        }
        runAllLoops();
    }

    function handleNetworkChange(isOnline) {
        // A socket does not survive a switch between Wi-Fi and mobile data.
        socket.disconnect();
        handleDeviceState({ isOnline });
    }

    async function waitUntilIdle() {
        while (loops.some((loop) => loop.getActiveRun())) {
            await Promise.all(loops.map((loop) => loop.getActiveRun()));
        }
    }

    /** Tries even when the device reports no network. Resolves after the pull; files continue to transfer. */
    function syncNow() {
        forcedRunCount += 1;
        runAllLoops();
        waitUntilIdle().then(() => {
            forcedRunCount -= 1;
        });
        return recordLoop.getActiveRun();
    }

    function start() {
        subscriptions.push(
            services.network.subscribe(handleNetworkChange),
            services.appState.subscribe((isForeground) => handleDeviceState({ isForeground })),
        );
    }

    async function stop() {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        socket.disconnect();
        client.close();
        await Promise.all(loops.map((loop) => loop.stop()));
        services.clock.clearTimeout(pollTimer);
    }

    publishUnsentChanges();
    return { start, stop, syncNow, sendQueuedItems, waitUntilIdle };
}
