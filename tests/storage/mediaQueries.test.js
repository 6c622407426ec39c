import { createDatabaseStandIn } from '@chalkline/dev/standIns/databases';
import { listEvictableMedia, listMissingOfflineMedia } from '@chalkline/mobile/src/storage/queries/media';
import { openRecordStore } from '@chalkline/mobile/src/storage/recordStore';
import { migrateDatabase } from '@chalkline/mobile/src/storage/schema';
import initSqlJs from 'sql.js';

const FILE_BYTES = 100;
const PHOTO = { id: 'photo', kind: 'photo', storageKey: 'key' };

let database;
let records;

beforeEach(async () => {
    database = await createDatabaseStandIn({ sqlJsPromise: initSqlJs() }).openDatabase('test');
    await migrateDatabase(database);
    records = await openRecordStore(database, 'ana');
});

function saveRecord(collection, record) {
    return records.saveWriteResults([{ collection, id: record.id, record }]);
}

function removeRecord(collection, id) {
    return records.saveWriteResults([{ collection, id, record: null }]);
}

function cacheFile(variant, usedAt = 0) {
    const values = ['key', variant, `key.${variant}`, FILE_BYTES, usedAt];
    return database.runBatch([['INSERT OR REPLACE INTO cached_media VALUES (?, ?, ?, ?, ?)', values]]);
}

async function listMissingVariants() {
    return (await listMissingOfflineMedia(database)).map(({ variant }) => variant).sort();
}

async function listEvictablePaths(maxBytes = 10 * FILE_BYTES) {
    return (await listEvictableMedia(database, maxBytes)).map(({ path }) => path);
}

test.each([
    ['a photo', ['thumbnail'], 'fileItems', PHOTO],
    ['a document', [], 'fileItems', { kind: 'document', storageKey: 'key' }],
    ['a note', [], 'fileItems', { kind: 'note', storageKey: null }],
    ['a plan', ['original', 'thumbnail'], 'plans', { storageKey: 'key' }],
    ['a photo message', ['thumbnail'], 'messages', { attachment: { kind: 'photo', storageKey: 'key' } }],
    ['a voice message', [], 'messages', { attachment: { kind: 'voice', storageKey: 'key' } }],
    ['a submission', ['thumbnail'], 'submissions', { storageKeys: ['key'] }],
])('%s needs the variants %j offline', async (_name, expected, collection, fields) => {
    await saveRecord(collection, { id: 'record', ...fields });

    expect(await listMissingVariants()).toEqual(expected);
});

test('a downloaded variant is not missing', async () => {
    await saveRecord('fileItems', PHOTO);
    await cacheFile('thumbnail');

    expect(await listMissingVariants()).toEqual([]);
});

test('a variant that leaves the cache is missing again', async () => {
    await cacheFile('thumbnail');
    await saveRecord('fileItems', PHOTO);
    await database.runBatch([['DELETE FROM cached_media']]);

    expect(await listMissingVariants()).toEqual(['thumbnail']);
});

test('a removed record needs no download', async () => {
    await saveRecord('fileItems', PHOTO);
    await removeRecord('fileItems', PHOTO.id);

    expect(await listMissingVariants()).toEqual([]);
});

test('evicts the files of a removed record', async () => {
    await saveRecord('fileItems', PHOTO);
    await cacheFile('thumbnail');
    await cacheFile('original');
    await removeRecord('fileItems', PHOTO.id);

    expect(await listEvictablePaths()).toEqual(['key.original', 'key.thumbnail']);
});

test('evicts a file that an update takes out of its record', async () => {
    await saveRecord('submissions', { id: 'form', storageKeys: ['key'] });
    await cacheFile('thumbnail');
    await saveRecord('submissions', { id: 'form', storageKeys: [] });

    expect(await listEvictablePaths()).toEqual(['key.thumbnail']);
});

test('keeps a file that another record still uses', async () => {
    await saveRecord('fileItems', PHOTO);
    await saveRecord('submissions', { id: 'form', storageKeys: ['key'] });
    await cacheFile('thumbnail');
    await removeRecord('fileItems', PHOTO.id);

    expect(await listEvictablePaths()).toEqual([]);
});

test('evicts the least recently used optional file beyond the limit, and no thumbnail', async () => {
    await saveRecord('fileItems', PHOTO);
    await cacheFile('thumbnail', 1);
    await cacheFile('original', 2);
    await cacheFile('preview', 3);

    expect(await listEvictablePaths(FILE_BYTES)).toEqual(['key.original']);
});
