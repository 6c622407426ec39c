import { createDatabaseStandIn } from '@chalkline/dev/standIns/databases';
import { countUnreadMessages, findChannel, listChannels } from '@chalkline/mobile/src/storage/queries/channels';
import { openRecordStore } from '@chalkline/mobile/src/storage/recordStore';
import { migrateDatabase } from '@chalkline/mobile/src/storage/schema';
import initSqlJs from 'sql.js';

const READER = { userId: 'ana' };
const PROJECTS = ['Depot', 'Hall', 'School'].map((name) => ({ id: name.toLowerCase(), name, memberIds: ['ana'] }));
const CHANNELS = [
    { id: 'org', projectId: null, name: 'Nordbau', memberIds: ['ana', 'ben'] },
    ...PROJECTS.map((project) => ({ ...project, projectId: project.id })),
];

function getTimestamp(minute) {
    return new Date(Date.UTC(2027, 2, 1, 8, minute)).toISOString();
}

function buildMessage(channelId, minute, senderId = 'ben') {
    return { id: `${channelId}-${minute}`, channelId, senderId, text: 'Hello', sentAt: getTimestamp(minute) };
}

async function openStore(changes) {
    const database = await createDatabaseStandIn({ sqlJsPromise: initSqlJs() }).openDatabase('test');
    await migrateDatabase(database);
    const records = await openRecordStore(database, READER.userId);
    await records.applySyncPage({
        changes: { projects: PROJECTS, channels: CHANNELS, ...changes },
        removed: {},
        projectIds: PROJECTS.map(({ id }) => id),
        nextCursor: null,
        nextSince: getTimestamp(0),
    });
    return records;
}

function savePendingCreate(records, collection, fields) {
    return records.savePendingStates([{ collection, id: fields.id, op: 'create', fields, syncState: 'pending' }]);
}

async function findListedChannel(records, channelId) {
    return (await listChannels(records, READER)).find(({ id }) => id === channelId);
}

test("lists the organization's channel first, then the others by their last message", async () => {
    const records = await openStore({ messages: [buildMessage('hall', 1), buildMessage('school', 2)] });

    expect((await listChannels(records, READER)).map(({ id }) => id)).toEqual(['org', 'school', 'hall', 'depot']);
});

test('shows an unsent message as the last one, with its state', async () => {
    const records = await openStore({ messages: [buildMessage('hall', 1)] });

    await savePendingCreate(records, 'messages', buildMessage('hall', 2, 'ana'));

    expect((await findListedChannel(records, 'hall')).lastMessage).toMatchObject({
        id: 'hall-2',
        syncState: 'pending',
    });
});

test("counts other users' messages after lastReadAt as unread", async () => {
    const records = await openStore({
        messages: [buildMessage('hall', 1), buildMessage('hall', 2), buildMessage('hall', 3, 'ana')],
        channelStates: [{ id: 'hall', lastReadAt: getTimestamp(1), muted: false }],
    });

    expect((await findListedChannel(records, 'hall')).unreadCount).toBe(1);
});

test('omits a muted channel from the total, but not its own count', async () => {
    const records = await openStore({
        messages: [buildMessage('org', 1), buildMessage('hall', 2), buildMessage('school', 3)],
        channelStates: [{ id: 'hall', lastReadAt: null, muted: true }],
    });

    expect(await countUnreadMessages(records, READER)).toBe(2);
    expect(await findListedChannel(records, 'hall')).toMatchObject({ muted: true, unreadCount: 1 });
});

test('prefers a later synced read mark to a pending one', async () => {
    const records = await openStore({ channelStates: [{ id: 'hall', lastReadAt: getTimestamp(5), muted: false }] });

    await savePendingCreate(records, 'channelStates', { id: 'hall', lastReadAt: getTimestamp(2) });

    expect((await findChannel(records, { channelId: 'hall' })).lastReadAt).toBe(getTimestamp(5));
});

test('finds no channel for an unknown id', async () => {
    expect(await findChannel(await openStore(), { channelId: 'bridge' })).toBeNull();
});

test('stops counting at 100 unread messages in a channel', async () => {
    const messages = Array.from({ length: 250 }, (_, minute) => buildMessage('hall', minute));

    expect(await countUnreadMessages(await openStore({ messages }), READER)).toBe(100);
});

test('reads messages only through ranges of the channel index, without sorting', async () => {
    const records = await openStore();
    const selectRows = jest.spyOn(records, 'selectRows');
    await listChannels(records, READER);
    const [sql, parameters] = selectRows.mock.lastCall;

    const steps = (await records.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters)).map(({ detail }) => detail);

    expect(
        [...new Set(steps)].filter((step) => /messages_by_channel|SCAN (stored_records|state)|B-TREE/.test(step)),
    ).toEqual([
        expect.stringMatching(/^SEARCH .*<expr>=\? AND <expr>>\?\)$/),
        expect.stringMatching(/^SEARCH .*<expr>=\?\)$/),
    ]);
});
