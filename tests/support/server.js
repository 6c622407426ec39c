import supertest from 'supertest';

/** The real server that all test files share, for the fixtures of the server workspace. */
export const server = {
    url: process.env.TEST_SERVER_URL,
    createOrganization: async (values) =>
        (await supertest(server.url).post('/test/organizations').send(values).expect(200)).body,
};
