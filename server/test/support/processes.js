import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createPool } from '../../src/db/pool.js';
import { createWriteQueue } from '../../src/db/writeQueue.js';
import { createOrganization } from '../../src/features/organizations/service.js';
import { createTemporaryDatabase } from './database.js';
import { errorLogger, TEST_JWT_SECRET } from './testServer.js';
import { waitUntil } from './waitUntil.js';

/** `entryPath` is relative to src/. The process sees no variable but those of `environment`. */
function spawnEntry(entryPath, environment, commandArguments = []) {
    const filePath = fileURLToPath(new URL(`../../src/${entryPath}`, import.meta.url));
    const child = spawn(process.execPath, [filePath, ...commandArguments], { env: environment });
    const output = { stdout: '', stderr: '' };
    for (const streamName of Object.keys(output)) {
        child[streamName].setEncoding('utf8').on('data', (text) => {
            output[streamName] += text;
        });
    }
    return { child, output, result: once(child, 'close').then(([exitCode]) => ({ exitCode, ...output })) };
}

/** Runs an entry point until it exits, and returns `{ exitCode, stdout, stderr }`. */
export function runEntry(entryPath, environment, commandArguments) {
    return spawnEntry(entryPath, environment, commandArguments).result;
}

/** Writes a self-signed certificate for 127.0.0.1, and returns the variables that name its files. */
export function createCertificate(directory, name) {
    const [certificatePath, keyPath] = ['crt', 'key'].map((extension) => path.join(directory, `${name}.${extension}`));
    const options = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=chalkline-test -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...options.split(' '), '-out', certificatePath, '-keyout', keyPath], { stdio: 'pipe' });
    return { TLS_CERT_FILE: certificatePath, TLS_KEY_FILE: keyPath };
}

/** Creates a database, directories and a certificate, and returns the `environment` of a valid deployment. */
export async function createDeployment() {
    const database = await createTemporaryDatabase();
    const directory = await mkdtemp(path.join(tmpdir(), 'chalkline-deployment-'));
    const environment = {
        DATABASE_URL: database.url,
        HOST: '127.0.0.1',
        PORT: '0',
        JWT_SECRET: TEST_JWT_SECRET,
        MEDIA_DIRECTORY: path.join(directory, 'media'),
        TMPDIR: path.join(directory, 'spool'),
        ...createCertificate(directory, 'server'),
    };
    await mkdir(environment.TMPDIR);
    return {
        directory,
        environment,
        async remove() {
            await database.drop();
            await rm(directory, { recursive: true, force: true });
        },
    };
}

/** Runs the production entry as a process, and waits until it listens. */
export async function startServerProcess(environment) {
    const { child, output, result } = spawnEntry('index.js', environment);

    function listLogEntries() {
        const completeLines = output.stdout.split('\n').slice(0, -1);
        return completeLines.map((line) => JSON.parse(line));
    }

    function endProcess(signal) {
        child.kill(signal);
        return result;
    }

    const { port } = await waitUntil(() => listLogEntries().find((entry) => entry.port)).catch(async () => {
        await endProcess('SIGKILL');
        throw new Error(`The production entry did not start listening: ${output.stderr}`);
    });
    return {
        url: `${environment.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${port}`,
        certificate: environment.TLS_CERT_FILE ? await readFile(environment.TLS_CERT_FILE) : undefined,
        port,
        output,
        listLogEntries,
        endProcess,
    };
}

/** Runs the production entry on a deployment of its own. The fixtures accept the result in place of a test server. */
export async function startProductionServer({ variables, headers } = {}) {
    const deployment = await createDeployment();
    const environment = { ...deployment.environment, ...variables };
    let serverProcess = await startServerProcess(environment);
    const context = { pool: createPool(environment.DATABASE_URL, errorLogger), writeQueue: createWriteQueue() };
    return {
        ...serverProcess,
        headers,
        environment,
        context,
        createOrganization: (values) => createOrganization(context, values),
        endProcess: (signal) => serverProcess.endProcess(signal),

        async restartProcess() {
            serverProcess = await startServerProcess({ ...environment, PORT: String(serverProcess.port) });
        },

        async stop() {
            const result = await serverProcess.endProcess('SIGTERM');
            await context.pool.end();
            await deployment.remove();
            return result;
        },
    };
}

/** Runs one production server for the calling test file or `describe` block. */
export function setUpProductionServer(options) {
    const server = {};
    beforeAll(async () => {
        Object.assign(server, await startProductionServer(options));
    });
    afterAll(() => server.stop());
    return server;
}
