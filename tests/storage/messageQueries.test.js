import { createDatabaseStandIn } from '@chalkline/dev/standIns/databases';
import {
    findHitAnchor,
    findLatestAnchor,
    findUnreadAnchor,
    readMessageRange,
    searchMessages,
} from '@chalkline/mobile/src/storage/queries/messages';
import { openRecordStore } from '@chalkline/mobile/src/storage/recordStore';
import { migrateDatabase } from '@chalkline/mobile/src/storage/schema';
import initSqlJs from 'sql.js';

const channelId = 'hall';

function getSentAt(number) {
    return new Date(Date.UTC(2027, 0, 1, 0, number)).toISOString();
}

function buildMessage(number, values) {
    return {
        id: String(number),
        channelId,
        senderId: 'emre',
        text: `Message ${number}`,
        attachment: null,
        sentAt: getSentAt(number),
        ...values,
    };
}

function buildMessages(count) {
    return Array.from({ length: count }, (_, index) => buildMessage(index + 1));
}

async function openStore(messages) {
    const database = await createDatabaseStandIn({ sqlJsPromise: initSqlJs() }).openDatabase('test');
    await migrateDatabase(database);
    const records = await openRecordStore(database, 'ana');
    await records.applySyncPage({ changes: { messages }, removed: {}, projectIds: [], nextCursor: null });
    return records;
}

function saveUnsentMessage(records, fields) {
    return records.savePendingStates([
        { collection: 'messages', id: fields.id, op: 'create', fields, syncState: 'pending' },
    ]);
}

async function openThread(records, lastReadAt, limit = 2) {
    const anchor = await findUnreadAnchor(records, { channelId, userId: 'ana', lastReadAt });
    return readMessageRange(records, { channelId, anchor, olderLimit: limit, newerLimit: limit });
}

function listNumbers(messages) {
    return messages.map(({ id }) => Number(id));
}

describe('a thread of 20,000 messages', () => {
    let records;

    beforeAll(async () => {
        records = await openStore(buildMessages(20_000));
    });

    afterEach(() => records.selectRecords.mockRestore?.());

    test.each([
        ['none', 20_000, { kind: 'latest', messageId: '20000' }],
        ['15,000', 5000, { kind: 'unread', messageId: '5001' }],
        ['all', null, { kind: 'unread', messageId: '1' }],
    ])('opens by reading one page when %s are unread', async (_, lastReadNumber, expectedAnchor) => {
        const selectRecords = jest.spyOn(records, 'selectRecords');

        const { anchor } = await openThread(records, lastReadNumber && getSentAt(lastReadNumber), 30);

        const rows = (await Promise.all(selectRecords.mock.results.map(({ value }) => value))).flat();
        expect(anchor).toMatchObject(expectedAnchor);
        // The anchor, and 30 messages with one of lookahead on each side.
        expect(rows.length).toBeLessThanOrEqual(63);
    });

    test('opens through indexes, and sorts only the unsent messages', async () => {
        const selectRecords = jest.spyOn(records, 'selectRecords');
        await openThread(records, getSentAt(5000));

        const plans = await Promise.all(
            selectRecords.mock.calls.map(([clausesSql, parameters]) =>
                records.selectRows(`EXPLAIN QUERY PLAN SELECT * FROM records ${clausesSql}`, parameters),
            ),
        );

        const rangeScan = [expect.stringMatching(/USING INDEX messages_by_channel \(.*<expr>[<>]\?\)$/)];
        expect(plans.map((plan) => plan.map((step) => step.detail))).toEqual([
            rangeScan,
            rangeScan,
            rangeScan,
            [expect.stringContaining('USING INDEX records_by_sync_state'), 'USE TEMP B-TREE FOR ORDER BY'],
        ]);
    });

    test('is searched to its start, newest first', async () => {
        const hits = await searchMessages(records, { channelId, searchText: '7777', limit: 40 });

        expect(listNumbers(hits)).toEqual([17_777, 7777]);
    });
});

test('reads a range around the first unread message', async () => {
    const records = await openStore(buildMessages(9));

    const range = await openThread(records, getSentAt(4));

    expect(listNumbers(range.messages)).toEqual([4, 5, 6, 7]);
    expect(range).toMatchObject({ precedingMessage: { id: '3' }, hasNewer: true });
});

test("counts none of the reader's own messages as unread", async () => {
    const records = await openStore([buildMessage(1, { senderId: 'ana' }), buildMessage(2)]);

    expect((await openThread(records, null)).anchor.messageId).toBe('2');
});

test('omits the messages of other channels', async () => {
    const records = await openStore([buildMessage(1), buildMessage(2, { channelId: 'school' })]);
    await saveUnsentMessage(records, buildMessage(3, { channelId: 'school' }));

    expect(listNumbers((await openThread(records, null)).messages)).toEqual([1]);
});

test('sorts an unsent message after later sent ones', async () => {
    const records = await openStore([buildMessage(2), buildMessage(3)]);
    await saveUnsentMessage(records, buildMessage(1));

    expect(listNumbers((await openThread(records, null)).messages)).toEqual([2, 3, 1]);
});

test('omits unsent messages from a range that ends before the channel does', async () => {
    const records = await openStore(buildMessages(9));
    await saveUnsentMessage(records, buildMessage(10));

    expect(listNumbers((await openThread(records, null)).messages)).toEqual([1, 2, 3]);
});

test('anchors at the latest message when a hit was deleted', async () => {
    const records = await openStore(buildMessages(2));

    expect(await findHitAnchor(records, { channelId, messageId: '7' })).toEqual(
        await findLatestAnchor(records, { channelId }),
    );
});

test.each([
    ['GERUST', [1]],
    ['statik', [2]],
    ['%', []],
])('searches texts and file names for %p', async (searchText, expected) => {
    const records = await openStore([
        buildMessage(1, { text: 'Das Gerüst steht' }),
        buildMessage(2, { text: '', attachment: { kind: 'document', name: 'Statik.pdf' } }),
    ]);

    expect(listNumbers(await searchMessages(records, { channelId, searchText, limit: 40 }))).toEqual(expected);
});
