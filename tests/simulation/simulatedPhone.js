import { isRequestError } from '@chalkline/mobile/src/api/errors';
import { createPhone } from '../support/phone';
import { createDeferred } from '../sync/support/faults';
import { createFaultyNetwork } from './faultyNetwork';
import { renderWriteHooks } from './writeHooks';

const WRITE_METHODS = {
    keyValueStorage: ['setItem', 'removeItem', 'multiSet', 'multiRemove'],
    secureStorage: ['setItem', 'removeItem'],
    files: ['importFile', 'writeFile', 'moveFile', 'downloadFile', 'deleteFile', 'deleteDirectory'],
    databases: ['deleteDatabase'],
};

/** Replaces each method that writes to the storage of `device` with `wrapWrite(method)`. */
function wrapStorageWrites(device, wrapWrite) {
    for (const [service, methods] of Object.entries(WRITE_METHODS)) {
        for (const method of methods) {
            device[service][method] = wrapWrite(device[service][method]);
        }
    }
    const { openDatabase } = device.databases;
    device.databases.openDatabase = async (name) => {
        const database = await openDatabase(name);
        return { ...database, runBatch: wrapWrite(database.runBatch) };
    };
}

/** A signed-in test phone (`device`) that can crash, and that logs its saves in `writeLog`. */
export async function createSimulatedPhone(user, writeLog) {
    const device = createPhone();
    const network = createFaultyNetwork(device);
    const hooksByWorkspace = new WeakMap();
    // Resolves when the app is killed. Null while it is not running.
    let appExit = null;
    let writeCountUntilCrash = Infinity;

    function killApp() {
        device.kill();
        appExit?.resolve();
        appExit = null;
    }

    wrapStorageWrites(device, (write) => (...parameters) => {
        if (writeCountUntilCrash > 0) {
            writeCountUntilCrash -= 1;
            return write(...parameters);
        }
        writeCountUntilCrash = Infinity;
        killApp();
        return new Promise(() => {});
    });

    function getHooks(workspace) {
        if (!hooksByWorkspace.has(workspace)) {
            writeLog.observeWorkspace(phone, workspace);
            hooksByWorkspace.set(workspace, renderWriteHooks(device.runtime, workspace));
        }
        return hooksByWorkspace.get(workspace);
    }

    async function runSignedIn(task) {
        let workspace = null;
        try {
            if (!device.getWorkspace()) {
                await device.signIn(user);
            }
            workspace = device.getWorkspace();
            await task({ workspace, hooks: getHooks(workspace) });
        } catch (error) {
            // A screen shows a request error, and the end of a session closes the database under a running task.
            if (!isRequestError(error) && !workspace?.client.signal.aborted) {
                throw error;
            }
        }
    }

    /** Starts the app and signs in if necessary, and runs `task({ workspace, hooks })` until it ends or the app does. */
    async function runInApp(task) {
        while (!appExit) {
            appExit = createDeferred();
            await Promise.race([appExit.promise, device.launch()]);
        }
        await Promise.race([appExit.promise, runSignedIn(task)]);
    }

    const phone = {
        user,
        device,
        network,
        killApp,
        runInApp,

        scheduleCrash(writeCount) {
            writeCountUntilCrash = writeCount;
        },

        /** The server's clock cannot advance, so the phone's time of day stays too. */
        advanceTimers(durationMs) {
            device.clock.shiftTime(-durationMs);
            device.clock.advance(durationMs);
        },

        async endFaults() {
            writeCountUntilCrash = Infinity;
            network.endFaults();
            // In the background, no socket starts a pull while the invariants are checked.
            device.deviceState.setState({ isOnline: true, isForeground: false });
            // Only a request tells the app of a revoked session. The second call then signs in again.
            await runInApp(({ workspace }) => workspace.client.request({ url: '/me' }));
            await new Promise(setImmediate);
            await runInApp(device.waitUntilIdle);
        },
    };
    // Without a socket, the phone's records go stale, which causes conflicts.
    device.deviceState.setState({ isForeground: false });
    await runInApp(device.waitUntilIdle);
    return phone;
}
