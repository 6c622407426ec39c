import { patchProfile } from '../api/profile';
import { createTransfers } from '../api/transfers';
import { createDrafts } from '../storage/drafts';
import { createMediaCache, getCacheDirectory } from '../storage/mediaCache';
import { openOutbox } from '../storage/outbox';
import { openRecordStore } from '../storage/recordStore';
import { migrateDatabase } from '../storage/schema';
import { createUnsentMedia } from '../storage/unsentMedia';
import { createClockStore } from '../stores/clockStore';
import { createProfileStore, getProfileKey } from '../stores/profileStore';
import { createSyncStore } from '../stores/syncStore';
import { openServerClock } from '../sync/serverClock';
import { createSyncEngine } from '../sync/syncEngine';
import { createEmitter } from '../utils/emitter';
import { presentNewAlerts } from './alerts';
import { sendUnsentLocale } from './unsentLocale';

function getDatabaseName(userId) {
    return `records-${userId}.db`;
}

async function deleteUnusedMedia({ outbox, drafts, unsentMedia }) {
    const items = outbox.listItems();
    // An unreadable item may refer to any file.
    if (items.every((item) => item.state !== 'unreadable')) {
        await unsentMedia.deleteUnreferencedFiles(JSON.stringify([items, await drafts.listStoredEntries()]));
    }
}

async function openStorage(services, { userId, transfers }) {
    const database = await services.databases.openDatabase(getDatabaseName(userId));
    try {
        await migrateDatabase(database);
        const serverClock = await openServerClock(services);
        const records = await openRecordStore(database, userId);
        const outbox = await openOutbox(services, { userId, records, serverClock });
        const drafts = createDrafts(services.keyValueStorage, userId);
        const unsentMedia = createUnsentMedia(services, userId);
        const mediaCache = createMediaCache(services, { userId, database, transfers, unsentMedia });
        await deleteUnusedMedia({ outbox, drafts, unsentMedia }).catch(services.crashReporter.reportError);
        return { database, serverClock, records, outbox, drafts, unsentMedia, mediaCache };
    } catch (error) {
        await database.close();
        throw error;
    }
}

/** A workspace is everything of one signed-in user: API client, local data and sync. */
export async function openWorkspace(services, { client, profile, t }) {
    const userId = profile.user.id;
    const transfers = createTransfers(services, client);
    const { database, ...storage } = await openStorage(services, { userId, transfers });
    const { records, outbox } = storage;
    const profileStore = createProfileStore(services.keyValueStorage, profile);
    const syncStore = createSyncStore({ lastSyncAt: records.getPullState().completedAt });
    const refusals = createEmitter();
    let isPushRegistered = false;

    async function handlePulled() {
        const user = await records.findRecord('users', userId);
        if (user) {
            await profileStore.saveProfile({ user });
        }
        await presentNewAlerts(services, { records, profileStore, syncStore, t }).catch(
            services.crashReporter.reportError,
        );
        if (!isPushRegistered) {
            await patchProfile(client, { pushToken: await services.push.register() });
            isPushRegistered = true;
        }
        await sendUnsentLocale({ client, records });
    }

    const sync = createSyncEngine(services, {
        ...storage,
        client,
        transfers,
        syncStore,
        files: services.files,
        onOrganization: (organization) => profileStore.saveProfile({ organization }),
        onPulled: handlePulled,
        onRefusal: refusals.emit,
    });

    return {
        ...storage,
        userId,
        client,
        transfers,
        profileStore,
        syncStore,
        clockStore: createClockStore(),
        sync,
        subscribeToRefusals: refusals.subscribe,

        /** Queues the writes of one user action (see storage/outboxItems.js). Resolves once they are on disk. */
        async saveWrites(writes) {
            await outbox.enqueueWrites(writes);
            sync.sendQueuedItems();
        },

        async retryChanges(changes) {
            await outbox.requeueItems(changes.flatMap((change) => change.items));
            sync.syncNow();
        },

        async discardChange(change) {
            await outbox.discardItems(change.items);
            sync.sendQueuedItems();
        },

        async close() {
            await sync.stop();
            await database.close();
        },
    };
}

/** Deletes what the server can send again. The Outbox, drafts and unsent media stay for the user's next sign-in. */
export async function deleteSyncedData(services, userId) {
    await services.databases.deleteDatabase(getDatabaseName(userId));
    await services.files.deleteDirectory(getCacheDirectory(userId));
    await services.sharing.deleteSharedCopies();
    // The profile goes last: one that remains without tokens marks an interrupted sign-out.
    await services.keyValueStorage.removeItem(getProfileKey(userId));
}
