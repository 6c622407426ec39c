import { runCommand } from './cli/runCommand.js';
import { readServerConfig } from './config.js';
import { createProductionTransport } from './http/transport.js';
import { createLogger } from './logger.js';
import { createDirectoryStore } from './media/directoryStore.js';
import { startServer } from './server.js';

await runCommand(async () => {
    const config = readServerConfig(process.env);
    const logger = createLogger();
    const server = await startServer({
        databaseUrl: config.DATABASE_URL,
        host: config.HOST,
        port: config.PORT,
        jwtSecret: config.JWT_SECRET,
        mediaStore: createDirectoryStore(config.MEDIA_DIRECTORY),
        transport: createProductionTransport(config),
        logger,
    });
    logger.info({ host: config.HOST, port: server.port }, 'Server is listening');
    process.once('SIGTERM', server.stop);
    process.once('SIGINT', server.stop);
});
