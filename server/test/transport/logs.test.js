import { activateUser, sendRequest, TEST_PASSWORD } from '../support/apiUser.js';
import { createAdmin, createEmail } from '../support/fixtures.js';
import { setUpProductionServer } from '../support/processes.js';
import { openTestSocket } from '../support/testSocket.js';
import { waitUntil } from '../support/waitUntil.js';

const USER_CONTENT = 'Confidential';

const server = setUpProductionServer();

let secrets;

// PostgreSQL quotes the user's text in this error's message, on a line that looks like a stack frame.
async function causeServerError(user) {
    await server.context.pool.query(
        `CREATE FUNCTION refuse_row() RETURNS trigger LANGUAGE plpgsql
         AS $$ BEGIN RAISE EXCEPTION E'Refused\\n    at %', NEW.name USING DETAIL = NEW.name; END $$;
         CREATE TRIGGER refuse_row BEFORE INSERT ON projects FOR EACH ROW EXECUTE FUNCTION refuse_row()`,
    );
    await user.request('post', '/projects').send({ name: USER_CONTENT }).expect(500);
}

beforeAll(async () => {
    const admin = await createAdmin(server);
    const email = createEmail();
    const { body } = await admin.request('post', '/users').send({ displayName: USER_CONTENT, email, role: 'admin' });
    const user = await activateUser(server, email, body.signInCode);
    const { accessToken, refreshToken } = user;
    secrets = { accessToken, refreshToken, email, signInCode: body.signInCode, password: TEST_PASSWORD };

    await sendRequest(server, 'post', '/auth/login').type('json').send(`{"password": ${TEST_PASSWORD}`).expect(400);
    await sendRequest(server, 'post', '/auth/refresh').send({ refreshToken }).expect(200);
    await openTestSocket(user);
    await expect(openTestSocket({ server, accessToken: `${accessToken}x` })).rejects.toThrow('401');
    await user.request('get', `/ws?token=${accessToken}`).expect(404);
    await user.request('get', `/projects/${USER_CONTENT}?search=${USER_CONTENT}`).expect(404);
    await user.uploadFile(Buffer.from(USER_CONTENT), `${USER_CONTENT}.txt`);
    await user.createRecord('projects', { name: USER_CONTENT });
    await causeServerError(user);
    await waitUntil(() => server.listLogEntries().some(({ status }) => status === 500));
});

const getLogText = () => server.output.stdout + server.output.stderr;

test.each(['accessToken', 'refreshToken', 'signInCode', 'password', 'email'])('the log holds no %s', (name) => {
    expect(getLogText()).not.toContain(secrets[name]);
});

test('the log holds no user content', () => {
    expect(getLogText()).not.toContain(USER_CONTENT);
});

test.each([
    { route: '/projects/:id', status: 404 },
    { route: '/ws', status: 101 },
    { route: '/ws', status: 401 },
])('the log names the route $route with status $status', (entry) => {
    expect(server.listLogEntries()).toContainEqual(expect.objectContaining({ method: 'GET', ...entry }));
});

test('the log identifies a server error by its type, code and stack frames', () => {
    const { error } = server.listLogEntries().find(({ msg }) => msg === 'Request failed');

    expect(error).toEqual({
        type: 'DatabaseError',
        code: 'P0001',
        frames: expect.arrayContaining([expect.stringContaining('features/projects')]),
    });
});
