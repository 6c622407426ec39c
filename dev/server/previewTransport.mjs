import { createPlainTransport } from '@chalkline/server/test/support/testServer.js';
import cors from 'cors';
import express from 'express';

/** Plain HTTP that the browser preview, on another local port, may call. */
export function createPreviewTransport() {
    return createPlainTransport((app) =>
        express().use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, maxAge: 600 }), app),
    );
}
