import sharp from 'sharp';
import { createAdmin, createJpeg, createPhoto, createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const HTML = '<!doctype html><script>alert(1)</script>';
const SVG = '<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>';

const server = setUpTestServer();

let user;

beforeAll(async () => {
    user = await createAdmin(server);
});

const downloadFile = ({ storageKey }, query = {}) => user.request('get', `/files/${storageKey}`).query(query);

describe('the type', () => {
    test('of a JPEG named .html is image/jpeg', async () => {
        const file = await user.uploadFile(await createJpeg(), 'page.html');

        await downloadFile(file).expect(200).expect('Content-Type', 'image/jpeg');
    });

    test.each([
        ['page.html', HTML],
        ['photo.jpg', HTML],
        ['drawing.svg', SVG],
        ['declared.svg', `<?xml version="1.0"?>${SVG}`],
    ])('of markup named %s is one that no browser renders', async (name, text) => {
        const file = await user.uploadFile(Buffer.from(text), name);

        await downloadFile(file).expect(200).expect('Content-Type', 'application/octet-stream');
    });
});

test('tells a browser to save the file, and never to run or cache it', async () => {
    const { headers } = await downloadFile(await user.uploadFile(Buffer.from(HTML))).expect(200);

    expect(headers).toMatchObject({
        'content-disposition': 'attachment',
        'content-security-policy': "default-src 'none'; sandbox",
        'x-content-type-options': 'nosniff',
        'cache-control': expect.stringContaining('no-store'),
    });
});

describe('Range', () => {
    let file;

    beforeAll(async () => {
        file = await user.uploadFile(Buffer.from('0123456789'));
    });

    test.each([
        ['bytes=2-4', 'bytes 2-4/10', '234'],
        ['bytes=7-', 'bytes 7-9/10', '789'],
        ['bytes=-2', 'bytes 8-9/10', '89'],
        ['bytes=8-99', 'bytes 8-9/10', '89'],
    ])('%s returns %s', async (range, expectedRange, expectedText) => {
        const { body } = await downloadFile(file)
            .set('Range', range)
            .expect(206)
            .expect('Content-Range', expectedRange);

        expect(body.toString()).toBe(expectedText);
    });

    test.each(['nonsense', 'pages=1-2', 'bytes=0-1,5-6'])('%s returns the whole file', async (range) => {
        const { body } = await downloadFile(file).set('Range', range).expect(200);

        expect(body.toString()).toBe('0123456789');
    });

    test('past the end answers 416 with the size', async () => {
        await downloadFile(file).set('Range', 'bytes=10-').expect(416).expect('Content-Range', 'bytes */10');
    });
});

describe('a variant', () => {
    async function loadVariant(bytes, variant) {
        const file = await user.uploadFile(bytes);
        const { body } = await downloadFile(file, { variant }).expect(200).expect('Content-Type', 'image/jpeg');
        return sharp(body);
    }

    test.each([
        ['thumbnail', { width: 1600, height: 1200 }, { width: 320, height: 240 }],
        ['preview', { width: 1600, height: 1200 }, { width: 800, height: 600 }],
        ['preview', { width: 64, height: 48 }, { width: 64, height: 48 }],
        ['thumbnail', { width: 4032, height: 3024, orientation: 6 }, { width: 240, height: 320 }],
        ['preview', { width: 4032, height: 3024, orientation: 6 }, { width: 600, height: 800 }],
    ])('%s of %j measures %j', async (variant, original, expectedSize) => {
        const image = await loadVariant(await createJpeg(original), variant);

        expect(await image.metadata()).toMatchObject(expectedSize);
    });

    test('has no EXIF metadata', async () => {
        const image = await loadVariant(await createJpeg({ orientation: 6 }), 'preview');

        expect(await image.metadata()).not.toHaveProperty('exif');
    });

    test('of a transparent PNG is white', async () => {
        const png = sharp({ create: { width: 8, height: 8, channels: 4, background: 'transparent' } }).png();

        const image = await loadVariant(await png.toBuffer(), 'thumbnail');

        expect(new Set(await image.raw().toBuffer())).toEqual(new Set([255]));
    });

    test('of a document does not exist', async () => {
        await downloadFile(await user.uploadFile(Buffer.from('Delivery note')), { variant: 'preview' }).expect(404);
    });

    test('of a JPEG that does not decode does not exist', async () => {
        const file = await user.uploadFile((await createJpeg()).subarray(0, 100));

        await downloadFile(file, { variant: 'preview' }).expect(404);
    });

    test('with an unknown name answers 400', async () => {
        await downloadFile(await user.uploadFile(await createJpeg()), { variant: '../original' }).expect(400);
    });
});

describe('access', () => {
    let admin, worker, project;

    beforeAll(async () => {
        ({ admin, worker, project } = await createSite(server));
    });

    test('hides an unattached upload even from an admin', async () => {
        const { storageKey } = await worker.uploadFile(await createJpeg());

        await admin.request('get', `/files/${storageKey}`).expect(404);
    });

    test("refuses to attach another user's upload", async () => {
        const { storageKey } = await worker.uploadFile(await createJpeg());
        const payload = { projectId: project.id, kind: 'photo', name: 'Photo.jpg', storageKey };

        const { error } = await admin.submitCreate('fileItems', payload);

        expect(error.details.fields).toEqual({ storageKey: 'unknown_file' });
    });

    test("hides a deleted record's file even from its uploader", async () => {
        const photo = await createPhoto(worker, project);

        await worker.request('delete', `/file-items/${photo.id}`).expect(204);

        await worker.request('get', `/files/${photo.storageKey}`).expect(404);
    });

    test.each(['..%2F..%2Fpackage.json', '%00'])('answers 404 for the key %s', async (storageKey) => {
        await downloadFile({ storageKey }).expect(404);
    });
});
