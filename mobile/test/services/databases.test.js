import { deleteDatabaseAsync, openDatabaseAsync, SQLiteDatabase } from 'expo-sqlite';
import { databases } from '../../src/services/databases';

jest.mock('expo-sqlite', () => ({
    ...jest.requireActual('expo-sqlite'),
    openDatabaseAsync: jest.fn(),
    deleteDatabaseAsync: jest.fn(),
}));

let connection;
let calls;

async function recordCall(call) {
    calls.push(call);
    await new Promise(setImmediate);
}

async function openTestDatabase() {
    const database = await databases.openDatabase('records.db');
    calls.length = 0;
    return database;
}

beforeEach(() => {
    calls = [];
    connection = {
        execAsync: recordCall,
        runAsync: jest.fn(recordCall),
        getAllAsync: jest.fn(recordCall),
        closeAsync: () => recordCall('close'),
        withTransactionAsync: SQLiteDatabase.prototype.withTransactionAsync,
    };
    openDatabaseAsync.mockResolvedValue(connection);
    deleteDatabaseAsync.mockImplementation((name) => recordCall(`delete ${name}`));
});

test('opens the database in WAL mode', async () => {
    await databases.openDatabase('records.db');

    expect(openDatabaseAsync).toHaveBeenLastCalledWith('records.db');
    expect(calls).toEqual(['PRAGMA journal_mode = WAL']);
});

test('returns the rows of a query with bound parameters', async () => {
    const database = await openTestDatabase();
    connection.getAllAsync.mockResolvedValue([{ id: 7 }]);

    expect(await database.query('SELECT ? AS id', [7])).toEqual([{ id: 7 }]);
    expect(connection.getAllAsync).toHaveBeenCalledWith('SELECT ? AS id', [7]);
});

test('binds the parameters of each statement in a batch', async () => {
    const database = await openTestDatabase();

    await database.runBatch([['INSERT a', [1]], ['INSERT b']]);

    expect(connection.runAsync.mock.calls).toEqual([
        ['INSERT a', [1]],
        ['INSERT b', []],
    ]);
});

test('keeps concurrent calls out of an open transaction', async () => {
    const database = await openTestDatabase();

    await Promise.all([database.runBatch([['INSERT a'], ['INSERT b']]), database.query('SELECT c'), database.close()]);

    expect(calls).toEqual(['BEGIN', 'INSERT a', 'INSERT b', 'COMMIT', 'SELECT c', 'close']);
});

test('rolls a failed batch back, and runs the next', async () => {
    const database = await openTestDatabase();
    connection.runAsync.mockRejectedValueOnce(new Error('constraint failed'));

    await expect(database.runBatch([['INSERT a'], ['INSERT b']])).rejects.toThrow('constraint failed');
    await database.runBatch([['INSERT c']]);

    expect(calls).toEqual(['BEGIN', 'ROLLBACK', 'BEGIN', 'INSERT c', 'COMMIT']);
});

test('closes a database cleanly before deleting it, which removes its WAL files', async () => {
    await databases.deleteDatabase('records.db');

    expect(calls.slice(-2)).toEqual(['close', 'delete records.db']);
});
