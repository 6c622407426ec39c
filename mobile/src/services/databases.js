import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import pLimit from 'p-limit';

async function openDatabase(name) {
    const database = await openDatabaseAsync(name);
    await database.execAsync('PRAGMA journal_mode = WAL');
    // Calls share one connection, so a concurrent call would join an open transaction.
    const runExclusively = pLimit(1);

    async function runStatements(statements) {
        for (const [sql, parameters = []] of statements) {
            await database.runAsync(sql, parameters);
        }
    }

    return {
        query: (sql, parameters = []) => runExclusively(() => database.getAllAsync(sql, parameters)),
        /** Runs `[sql, parameters]` statements in one transaction. */
        runBatch: (statements) => runExclusively(() => database.withTransactionAsync(() => runStatements(statements))),
        close: () => runExclusively(() => database.closeAsync()),
    };
}

async function deleteDatabase(name) {
    // The library rejects a missing database and deletes only the main file. A clean close removes the WAL files.
    const database = await openDatabase(name);
    await database.close();
    await deleteDatabaseAsync(name);
}

export const databases = { openDatabase, deleteDatabase };
