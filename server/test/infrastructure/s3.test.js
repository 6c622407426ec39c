import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { openS3Store } from '../../src/media/s3Store.js';
import { createPhoto, createSite } from '../support/fixtures.js';
import { testMediaStoreContract } from '../support/mediaStoreContract.js';
import { runEntry, setUpProductionServer } from '../support/processes.js';
import { readTestVariable } from './variables.js';

const endpoint = readTestVariable('TEST_S3_ENDPOINT');
const credentials = {
    accessKeyId: readTestVariable('TEST_S3_KEY'),
    secretAccessKey: readTestVariable('TEST_S3_SECRET'),
};
const bucket = `chalkline-test-${Date.now()}`;
const region = 'us-east-1';
let store;

beforeAll(async () => {
    const client = new S3Client({ endpoint, region, credentials, forcePathStyle: true });
    await client.send(new CreateBucketCommand({ Bucket: bucket }));
    store = await openS3Store({ bucket, endpoint, region, ...credentials });
});

testMediaStoreContract(() => store);

describe('the production server on S3', () => {
    const server = setUpProductionServer({
        variables: {
            MEDIA_DIRECTORY: '',
            S3_BUCKET: bucket,
            S3_ENDPOINT: endpoint,
            S3_ACCESS_KEY_ID: credentials.accessKeyId,
            S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
        },
    });

    test('serves the thumbnail of an uploaded photo', async () => {
        const { lead, worker, project } = await createSite(server);
        const { storageKey } = await createPhoto(worker, project);

        const response = await lead.request('get', `/files/${storageKey}?variant=thumbnail`);

        expect(response).toMatchObject({ status: 200, type: 'image/jpeg' });
    });

    test('does not start with a wrong secret', async () => {
        const { stderr } = await runEntry('index.js', { ...server.environment, S3_SECRET_ACCESS_KEY: 'wrong' });

        expect(stderr).toContain('S3_BUCKET cannot be opened with the S3_* settings: 403');
    });
});
