function selectRows(database, sql, parameters = []) {
    const statement = database.prepare(sql, parameters);
    try {
        const rows = [];
        while (statement.step()) {
            rows.push(statement.getAsObject());
        }
        return rows;
    } finally {
        statement.free();
    }
}

function runTransaction(database, statements) {
    database.run('BEGIN');
    try {
        statements.forEach(([sql, parameters]) => database.run(sql, parameters));
        database.run('COMMIT');
    } catch (error) {
        database.run('ROLLBACK');
        throw error;
    }
}

/** Real SQLite in WebAssembly, in place of expo-sqlite. With a `disk`, each commit is copied to it. */
export function createDatabaseStandIn({ sqlJsPromise, disk }) {
    const databasesByName = new Map();

    return {
        async openDatabase(name) {
            if (!databasesByName.has(name)) {
                const { Database } = await sqlJsPromise;
                databasesByName.set(name, new Database(await disk?.get(name)));
            }
            const database = databasesByName.get(name);
            return {
                query: async (sql, parameters) => selectRows(database, sql, parameters),
                async runBatch(statements) {
                    runTransaction(database, statements);
                    await disk?.set(name, database.export());
                },
                close: async () => {},
            };
        },

        async deleteDatabase(name) {
            databasesByName.get(name)?.close();
            databasesByName.delete(name);
            await disk?.delete(name);
        },
    };
}
