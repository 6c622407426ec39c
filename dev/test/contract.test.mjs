import { setUpTestServer } from '@chalkline/server/test/support/testServer.js';
import { testAccounts } from './contract/accounts.mjs';
import { testAppointments } from './contract/appointments.mjs';
import { testChat } from './contract/chat.mjs';
import { testDefects } from './contract/defects.mjs';
import { testFiles } from './contract/files.mjs';
import { testForms } from './contract/forms.mjs';
import { testOutbox } from './contract/outbox.mjs';
import { testProjects } from './contract/projects.mjs';
import { testSessions } from './contract/sessions.mjs';
import { testSocket } from './contract/socket.mjs';
import { testSync } from './contract/sync.mjs';
import { testTime } from './contract/time.mjs';
import { testVisibility } from './contract/visibility.mjs';
import { setUpFakeServer } from './servers.mjs';

describe.each([
    ['real server', setUpTestServer],
    ['fake server', setUpFakeServer],
])('%s', (_name, setUpServer) => {
    const server = setUpServer();

    describe('sessions', () => testSessions(server));
    describe('accounts', () => testAccounts(server));
    describe('visibility', () => testVisibility(server));
    describe('Outbox', () => testOutbox(server));
    describe('sync', () => testSync(server));
    describe('projects', () => testProjects(server));
    describe('defects', () => testDefects(server));
    describe('files', () => testFiles(server));
    describe('appointments', () => testAppointments(server));
    describe('time', () => testTime(server));
    describe('forms', () => testForms(server));
    describe('chat', () => testChat(server));
    describe('socket', () => testSocket(server));
});
