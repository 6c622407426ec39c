const { fork } = require('node:child_process');

module.exports = async function startServerProcess() {
    const serverProcess = fork(require.resolve('./serverProcess.mjs'));
    globalThis.serverProcess = serverProcess;
    process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
        serverProcess.once('message', resolve);
        serverProcess.once('exit', (code) => reject(new Error(`The test server exited with status ${code}`)));
    });
};
