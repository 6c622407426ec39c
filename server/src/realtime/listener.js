import pg from 'pg';
import { EVENT_CHANNEL } from './events.js';

const RECONNECT_DELAY_MS = 1000;

/** Holds a LISTEN connection, and reopens it when it drops. `onReconnect` signals that events may have been missed. */
export async function startEventListener({ databaseUrl, logger, onEvent, onReconnect }) {
    let client;
    let reconnectTimer;
    let isStopped = false;

    const logError = (error) => logger.warn({ error }, 'Event listener connection failed');

    async function connectClient() {
        client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
        client.on('error', logError);
        client.on('notification', ({ payload }) => onEvent(JSON.parse(payload)));
        client.once('end', scheduleReconnect);
        await client.connect();
        await client.query(`LISTEN ${EVENT_CHANNEL}`);
    }

    function scheduleReconnect() {
        if (!isStopped) {
            reconnectTimer = setTimeout(() => connectClient().then(onReconnect, logError), RECONNECT_DELAY_MS);
        }
    }

    await connectClient();

    return {
        async stop() {
            isStopped = true;
            clearTimeout(reconnectTimer);
            await client.end();
        },
    };
}
