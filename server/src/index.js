import { runCommand } from './cli/runCommand.js';
import { ConfigurationError, readServerConfig } from './config.js';
import { assertDatabaseMigrated } from './db/migrate.js';
import { createProductionTransport } from './http/transport.js';
import { createLogger } from './logger.js';
import { openConfiguredStore } from './media/configuredStore.js';
import { startServer } from './server.js';

function translateListenError(error) {
    const isAddressError = error.syscall === 'listen' || error.syscall === 'getaddrinfo';
    return isAddressError ? new ConfigurationError(`HOST and PORT name no usable address: ${error.message}`) : error;
}

await runCommand(async () => {
    const config = readServerConfig(process.env);
    const transport = createProductionTransport(config);
    const mediaStore = await openConfiguredStore(config);
    await assertDatabaseMigrated(config.DATABASE_URL);

    const logger = createLogger();
    const server = await startServer({
        databaseUrl: config.DATABASE_URL,
        host: config.HOST,
        port: config.PORT,
        jwtSecret: config.JWT_SECRET,
        mediaStore,
        transport,
        logger,
    }).catch((error) => {
        throw translateListenError(error);
    });
    process.once('SIGTERM', server.stop);
    process.once('SIGINT', server.stop);
    logger.info({ host: config.HOST, port: server.port }, 'Server is listening');
});
