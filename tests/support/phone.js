import { randomUUID } from 'node:crypto';
import { createStandIns } from '@chalkline/dev/standIns';
import { createDatabaseStandIn } from '@chalkline/dev/standIns/databases';
import { createDeviceState } from '@chalkline/dev/standIns/deviceState';
import { createFileStandIn } from '@chalkline/dev/standIns/files';
import { createRuntime } from '@chalkline/mobile/src/runtime/createRuntime';
import { TEST_PASSWORD } from '@chalkline/server/test/support/apiUser';
import initSqlJs from 'sql.js';
import { createAppProcess } from './appProcess';
import { createMemoryStorage } from './memoryStorage';
import { server } from './server';
import { createTestClock } from './testClock';
import { convertToJpeg, createFormData, demoPhotoUris, readUri } from './testMedia';
import { createTestNetwork } from './testNetwork';

const phones = [];

/** Returns the errors that the phones reported. */
export function killAllPhones() {
    return phones.splice(0).flatMap((phone) => {
        phone.kill();
        return phone.takeReportedErrors();
    });
}

/** What outlives a run of the app. */
function createHardware({ clockOffsetMs = 0 }) {
    const deviceState = createDeviceState();
    const disk = new Map();
    const network = createTestNetwork(deviceState);
    return {
        deviceState,
        disk,
        network,
        clock: createTestClock(clockOffsetMs),
        keyValueStorage: createMemoryStorage(),
        secureStorage: createMemoryStorage(),
        databases: createDatabaseStandIn({ sqlJsPromise: initSqlJs() }),
        files: createFileStandIn({
            disk,
            httpAdapter: network.httpAdapter,
            readUri,
            createUri: (bytes, path) => `file:///${path}`,
            createFormData,
        }),
        reportedErrors: [],
    };
}

function createServices(hardware, appProcess, { components, language = 'en', serverUrl = server.url }) {
    const { guardFunction, guardService, guardSubscription } = appProcess;
    const standIns = createStandIns({ ...hardware, demoPhotoUris, convertToJpeg });
    const openDatabase = async (name) => guardService(await hardware.databases.openDatabase(name));
    return {
        ...standIns,
        serverUrl,
        components,
        createId: randomUUID,
        device: { name: 'Test phone', languageCodes: [language] },
        WebSocket: appProcess.WebSocket,
        httpAdapter: guardFunction(hardware.network.httpAdapter),
        clock: { ...hardware.clock, setTimeout: guardFunction(hardware.clock.setTimeout) },
        network: guardSubscription(standIns.network),
        appState: guardSubscription(standIns.appState),
        keyValueStorage: guardService(hardware.keyValueStorage),
        secureStorage: guardService(hardware.secureStorage),
        databases: guardService({ ...hardware.databases, openDatabase }),
        files: guardService(hardware.files),
        crashReporter: { reportError: guardFunction((error) => hardware.reportedErrors.push(error)) },
    };
}

/** A phone that runs the app's real runtime, without screens, against the real server. */
export function createPhone(options = {}) {
    const hardware = createHardware(options);
    const phone = {
        ...hardware,
        appProcess: null,
        runtime: null,

        getWorkspace: () => phone.runtime.sessionStore.getState().workspace,
        listUnsentChanges: () => phone.getWorkspace().syncStore.getState().unsentChanges,
        takeReportedErrors: () => hardware.reportedErrors.splice(0),
        setOnline: (isOnline) => hardware.deviceState.setState({ isOnline }),
        waitUntilIdle: () => phone.getWorkspace()?.sync.waitUntilIdle(),

        kill() {
            phone.appProcess?.kill();
            hardware.clock.clearAllTimers();
        },

        /** Kills the app if it runs, and starts it. */
        async launch() {
            phone.kill();
            phone.appProcess = createAppProcess();
            phone.runtime = createRuntime(createServices(hardware, phone.appProcess, options));
            await phone.runtime.start();
        },

        async signIn(user) {
            await phone.runtime.signIn({ identifier: user.email ?? user.username, password: TEST_PASSWORD });
            await phone.waitUntilIdle();
        },

        async syncNow() {
            await phone.getWorkspace().sync.syncNow();
            await phone.waitUntilIdle();
        },
    };
    phones.push(phone);
    return phone;
}

export async function createSignedInPhone(user, options) {
    const phone = createPhone(options);
    await phone.launch();
    await phone.signIn(user);
    return phone;
}
