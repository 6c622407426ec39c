import { createDatabaseStandIn } from '@chalkline/dev/standIns/databases';
import { listAdjacentPhotos, listFileItems } from '@chalkline/mobile/src/storage/queries/fileItems';
import { openRecordStore } from '@chalkline/mobile/src/storage/recordStore';
import { migrateDatabase } from '@chalkline/mobile/src/storage/schema';
import initSqlJs from 'sql.js';

const PAGE = { projectId: 'hall', kind: null, searchText: '', limit: 3 };

// One file a minute. Those with an even index are photos.
const fileItems = Array.from({ length: 1000 }, (_, index) => ({
    id: `file-${index}`,
    projectId: 'hall',
    kind: index % 2 === 0 ? 'photo' : 'document',
    name: index === 1 ? 'Prüfbericht.pdf' : 'File',
    createdAt: new Date(Date.UTC(2027, 2, 1, 0, index)).toISOString(),
}));

const getIds = (items) => items.map(({ id }) => id);

let records;

beforeAll(async () => {
    const database = await createDatabaseStandIn({ sqlJsPromise: initSqlJs() }).openDatabase('test');
    await migrateDatabase(database);
    records = await openRecordStore(database, 'ana');
    await records.saveWriteResults(fileItems.map((record) => ({ collection: 'fileItems', id: record.id, record })));
});

test('lists the newest files of all kinds first', async () => {
    expect(getIds(await listFileItems(records, PAGE))).toEqual(['file-999', 'file-998', 'file-997']);
});

test('finds a match far beyond the first page', async () => {
    expect(getIds(await listFileItems(records, { ...PAGE, searchText: 'pruf' }))).toEqual(['file-1']);
});

test('lists 100 photos on each side of a time, newest first', async () => {
    const expected = fileItems
        .slice(302, 701)
        .filter(({ kind }) => kind === 'photo')
        .reverse();

    expect(getIds(await listAdjacentPhotos(records, fileItems[500]))).toEqual(getIds(expected));
});

test('reads a page through the index', async () => {
    const selectRecords = jest.spyOn(records, 'selectRecords');
    await listFileItems(records, PAGE);
    const [clausesSql, parameters] = selectRecords.mock.lastCall;

    const plan = await records.selectRows(`EXPLAIN QUERY PLAN SELECT * FROM records ${clausesSql}`, parameters);

    expect(plan[0].detail).toContain('file_items_by_project_and_kind (collection=? AND project_id=? AND <expr>=?)');
});
