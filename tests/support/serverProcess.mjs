import { createPlainTransport, startTestServer } from '@chalkline/server/test/support/testServer.js';
import express from 'express';

// Tests run in other processes, so the operator's create-organization command gets a route here.
async function createOrganization(request, response) {
    response.json(await server.createOrganization(request.body));
}

const transport = createPlainTransport((app) =>
    express().post('/test/organizations', express.json(), createOrganization).use(app),
);
const server = await startTestServer({ transport });

process.once('disconnect', server.stop);
process.send(server.url);
