import { createDatabaseStandIn } from '@chalkline/dev/standIns/databases';
import { EMPTY_DEFECT_FILTER, matchesDefectFilter } from '@chalkline/domain/defectFilters';
import { DEFECT_DEFAULTS, DEFECT_PRIORITIES, DEFECT_STATUSES } from '@chalkline/domain/defects';
import { countAssignedDefects, countDefectsByStatus } from '@chalkline/mobile/src/storage/queries/defectCounts';
import { listAssignedDefects, listDefects } from '@chalkline/mobile/src/storage/queries/defects';
import { openRecordStore } from '@chalkline/mobile/src/storage/recordStore';
import { migrateDatabase } from '@chalkline/mobile/src/storage/schema';
import initSqlJs from 'sql.js';

const TODAY = '2027-03-15';
const ZERO_COUNTS = { open: 0, in_progress: 0, ready_for_check: 0, closed: 0 };

function buildDefect(number, values) {
    return {
        ...DEFECT_DEFAULTS,
        id: `defect-${number}`,
        projectId: 'hall',
        number,
        title: 'Crack',
        status: 'open',
        priority: 'medium',
        responsibleIds: ['ana'],
        createdAt: '2027-03-01T08:00:00.000Z',
        ...values,
    };
}

function applyPage(records, values) {
    return records.applySyncPage({
        changes: {},
        removed: {},
        projectIds: ['hall'],
        nextCursor: null,
        nextSince: TODAY,
        ...values,
    });
}

async function openStore(defects) {
    const database = await createDatabaseStandIn({ sqlJsPromise: initSqlJs() }).openDatabase('test');
    await migrateDatabase(database);
    const records = await openRecordStore(database, 'ana');
    await applyPage(records, { changes: { defects } });
    return records;
}

function savePendingState(records, op, fields, syncState = 'pending') {
    return records.savePendingStates([{ collection: 'defects', id: fields.id, op, fields, syncState }]);
}

async function listNumbers(records, criteria, limit = 200) {
    const filter = { ...EMPTY_DEFECT_FILTER, ...criteria };
    const defects = await listDefects(records, { projectIds: ['hall'], filter, today: TODAY, limit });
    return defects.map((defect) => defect.number);
}

test('sorts by priority, due date and number, with unsent and then closed defects last', async () => {
    const records = await openStore([
        buildDefect(1, { priority: 'critical', status: 'closed' }),
        buildDefect(10),
        buildDefect(2, { status: 'ready_for_check' }),
        buildDefect(3, { dueDate: '2027-04-02' }),
        buildDefect(4, { dueDate: '2027-04-01', status: 'in_progress' }),
        buildDefect(5, { priority: 'high' }),
    ]);
    await savePendingState(records, 'create', buildDefect(null));

    expect(await listNumbers(records)).toEqual([5, 4, 3, 2, 10, null, 1]);
});

test.each([
    { statuses: ['open', 'closed'] },
    { priorities: ['low', 'critical'] },
    { responsibleIds: ['marek'] },
    { trades: ['Türen "innen"', 'Tiling'] },
    { isOverdue: true },
    { searchText: 'TUREN' },
    { searchText: '#17' },
    { statuses: ['open'], responsibleIds: ['ana'], isOverdue: true },
])('lists the same defects as matchesDefectFilter for %j', async (criteria) => {
    const defects = Array.from({ length: 120 }, (_, index) =>
        buildDefect(index + 1, {
            status: DEFECT_STATUSES[index % 4],
            priority: DEFECT_PRIORITIES[Math.floor(index / 4) % 4],
            responsibleIds: index % 7 === 0 ? ['emre', 'marek'] : ['ana'],
            trade: ['', 'Tiling', 'tiling', 'Türen "innen"', 'Roofing'][index % 5],
            dueDate: [null, '2027-03-14', TODAY][index % 3],
        }),
    );
    const expected = defects.filter((defect) =>
        matchesDefectFilter(defect, { ...EMPTY_DEFECT_FILTER, ...criteria }, TODAY),
    );

    const numbers = await listNumbers(await openStore(defects), criteria);

    expect(expected).not.toEqual([]);
    expect(numbers.sort()).toEqual(expected.map((defect) => defect.number).sort());
});

test('finds a search match far beyond the first page', async () => {
    const records = await openStore(Array.from({ length: 300 }, (_, index) => buildDefect(index + 1)));

    expect(await listNumbers(records, { searchText: '#300' }, 2)).toEqual([300]);
});

test.each([
    ['defects_by_project_and_status (collection=? AND project_id=? AND <expr>=?)', (records) => listNumbers(records)],
    [
        'unclosed_defects_by_responsible_ids (collection=? AND <expr>=?)',
        (records) => listAssignedDefects(records, { userId: 'ana', limit: 40 }),
    ],
])('reads a page from the index %s', async (expected, readPage) => {
    const records = await openStore([buildDefect(1)]);
    const selectRecords = jest.spyOn(records, 'selectRecords');
    await readPage(records);
    const [clausesSql, parameters] = selectRecords.mock.lastCall;

    const plan = await records.selectRows(`EXPLAIN QUERY PLAN SELECT * FROM records ${clausesSql}`, parameters);

    expect(plan.map((step) => step.detail)).toContain(`SEARCH stored_records USING INDEX ${expected}`);
});

describe('counters', () => {
    const getCounts = (records) => countDefectsByStatus(records, { projectId: 'hall' });

    test('count a defect once when the server acknowledges it', async () => {
        const records = await openStore([]);
        const defect = buildDefect(1);

        await savePendingState(records, 'create', defect);
        await applyPage(records, { changes: { defects: [defect] } });
        await savePendingState(records, 'update', defect, null);

        expect(await getCounts(records)).toEqual({ ...ZERO_COUNTS, open: 1 });
    });

    test('follow an unsent status change', async () => {
        const records = await openStore([buildDefect(1), buildDefect(2)]);

        await savePendingState(records, 'update', { id: 'defect-1', status: 'closed' });

        expect(await getCounts(records)).toEqual({ ...ZERO_COUNTS, open: 1, closed: 1 });
        expect(await countAssignedDefects(records, { userId: 'ana' })).toBe(1);
    });

    test('omit a discarded defect', async () => {
        const records = await openStore([]);

        await savePendingState(records, 'create', buildDefect(1));
        await savePendingState(records, 'update', buildDefect(1), null);

        expect(await getCounts(records)).toEqual(ZERO_COUNTS);
    });

    test('omit the defects of a project that the user has left', async () => {
        const records = await openStore([buildDefect(1), buildDefect(2)]);
        await savePendingState(records, 'update', { id: 'defect-1', status: 'in_progress' });

        await applyPage(records, { projectIds: [] });

        expect(await countAssignedDefects(records, { userId: 'ana' })).toBe(0);
    });
});
