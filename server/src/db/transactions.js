import { publishEvents } from '../realtime/events.js';

const READ_MODE = 'ISOLATION LEVEL REPEATABLE READ READ ONLY';
const WRITE_MODE = 'ISOLATION LEVEL READ COMMITTED';

const statementNames = new Map();

// A named statement is parsed once per connection.
function getStatementName(text) {
    if (!statementNames.has(text)) {
        statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
}

/** Returns the result of `work`, which was started right after `statement`. Neither outlives a failure of the other. */
export async function runPipelined(statement, work) {
    await Promise.allSettled([statement, work]);
    await statement;
    return work;
}

async function runTransaction(pool, orgId, mode, task) {
    const client = await pool.connect();
    let connectionError;
    try {
        // The tenant role is subject to row-level security even when DATABASE_URL names a superuser.
        const begun = client.query(
            `BEGIN ${mode}; SET LOCAL ROLE chalkline_tenant; SET LOCAL chalkline.org_id = ${client.escapeLiteral(orgId)}`,
        );
        const query = (text, values) => client.query({ name: getStatementName(text), text, values });
        const result = await runPipelined(begun, task({ orgId, query }));
        if (mode === WRITE_MODE) {
            await client.query('COMMIT');
        } else {
            // A read is complete without its COMMIT, which the connection's next statement queues behind.
            client.query('COMMIT').catch(() => {});
        }
        return result;
    } catch (error) {
        await client.query('ROLLBACK').catch((rollbackError) => {
            connectionError = rollbackError;
        });
        throw error;
    } finally {
        client.release(connectionError);
    }
}

// The update holds the organization's row lock until commit, so change times follow commit order.
async function advanceClock(transaction) {
    const { rows } = await transaction.query(
        `UPDATE organizations SET clock = greatest(clock_timestamp(), clock + interval '1 millisecond')
         WHERE id = $1 RETURNING clock`,
        [transaction.orgId],
    );
    return rows[0]?.clock;
}

/** Runs `task({ orgId, query })` on one snapshot of an organization's rows. */
export function runReadTransaction(context, orgId, task) {
    return runTransaction(context.pool, orgId, READ_MODE, task);
}

/**
 * Runs `task({ orgId, query, changedAt, events })` under the organization's lock.
 * Every synced row that it writes takes `changedAt`. Keep hashing, images and network calls outside.
 */
export async function runWriteTransaction(context, orgId, task) {
    return context.writeQueue.enqueueWrite(orgId, () =>
        runTransaction(context.pool, orgId, WRITE_MODE, async (connection) => {
            const transaction = { ...connection, changedAt: await advanceClock(connection), events: [] };
            const result = await task(transaction);
            await publishEvents(transaction);
            return result;
        }),
    );
}
