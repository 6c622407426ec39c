import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { runCommand } from '@chalkline/server/src/cli/runCommand.js';
import { DEMO_PASSWORD, TEST_LOGINS } from '../demo/logins.mjs';
import { startFakeDemoServer, startRealDemoServer } from './demoServers.mjs';
import { PHONE_PROJECT, PREVIEW_PROJECT, spawnExpo } from './metro.mjs';

const SERVER_PORT = Number(process.env.PORT || 4000);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 8081);
const PHONE_PORT = PREVIEW_PORT + 1;

function startBundlers(servesPhone) {
    const environment = {
        EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${SERVER_PORT}`,
        EXPO_PUBLIC_SERVER_PORT: SERVER_PORT,
    };
    const bundlers = [spawnExpo(PREVIEW_PROJECT, ['start', '--localhost', '--port', PREVIEW_PORT], environment)];
    if (servesPhone) {
        bundlers.push(spawnExpo(PHONE_PROJECT, ['start', '--dev-client', '--lan', '--port', PHONE_PORT], environment));
    }
    return bundlers;
}

function describePhoneAccess(servesPhone) {
    if (!servesPhone) {
        return 'install a development build (docs/building.md), then run: npm run dev -- --phone';
    }
    const lanInterface = Object.values(networkInterfaces())
        .flat()
        .find(({ family, internal }) => family === 'IPv4' && !internal);
    return `open the development build and enter http://${lanInterface?.address}:${PHONE_PORT}`;
}

function printInstructions({ servesPhone, usesFakeServer }) {
    console.log(`
Chalkline is running. Ctrl-C stops it.

  Preview     http://localhost:${PREVIEW_PORT}
  Server      http://127.0.0.1:${SERVER_PORT}${usesFakeServer ? ' (fake: its data is lost on exit)' : ''}
  On a phone  ${describePhoneAccess(servesPhone)}

Test logins, all with the password ${DEMO_PASSWORD}
${TEST_LOGINS.map(({ identifier, description }) => `  ${identifier.padEnd(26)}${description}`).join('\n')}
`);
}

await runCommand(async () => {
    const options = { phone: { type: 'boolean' }, fake: { type: 'boolean' } };
    const { phone: servesPhone, fake: usesFakeServer } = parseArgs({ options }).values;
    const startDemoServer = usesFakeServer ? startFakeDemoServer : startRealDemoServer;
    await startDemoServer({ host: servesPhone ? '0.0.0.0' : '127.0.0.1', port: SERVER_PORT });

    const bundlers = startBundlers(servesPhone);
    process.once('exit', () => bundlers.forEach((bundler) => bundler.kill()));
    process.once('SIGINT', () => process.exit());
    process.once('SIGTERM', () => process.exit());
    bundlers.forEach((bundler) => bundler.once('exit', (code) => process.exit(code)));
    printInstructions({ servesPhone, usesFakeServer });
});
