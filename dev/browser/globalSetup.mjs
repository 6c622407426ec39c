import { once } from 'node:events';
import { startTestServer } from '@chalkline/server/test/support/testServer.js';
import express from 'express';
import { seedDemoData } from '../demo/seed.mjs';
import { PREVIEW_PROJECT, spawnExpo } from '../scripts/metro.mjs';
import { createPreviewTransport } from '../server/previewTransport.mjs';
import { PREVIEW_DIRECTORY } from './baseConfig.mjs';

async function buildPreview() {
    const [exitCode] = await once(
        spawnExpo(PREVIEW_PROJECT, ['export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY]),
        'exit',
    );
    if (exitCode !== 0) {
        throw new Error(`expo export exited with status ${exitCode}`);
    }
}

/** Builds and serves the preview, and starts a server with the demo data. Returns the teardown. */
export default async function setUpPreview() {
    if (!process.env.SKIP_PREVIEW_BUILD) {
        await buildPreview();
    }
    const server = await startTestServer({ transport: createPreviewTransport() });
    await seedDemoData(server.context);

    const sendIndex = (request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY });
    const previewServer = express().use(express.static(PREVIEW_DIRECTORY), sendIndex).listen(0, '127.0.0.1');
    await once(previewServer, 'listening');

    process.env.TEST_SERVER_URL = server.url;
    process.env.TEST_PREVIEW_URL = `http://127.0.0.1:${previewServer.address().port}`;
    return async () => {
        previewServer.close();
        await server.stop();
    };
}
