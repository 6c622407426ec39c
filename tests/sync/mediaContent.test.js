import { MAX_FILE_BYTES } from '@chalkline/domain/limits';
import { createJpeg } from '@chalkline/server/test/support/fixtures';
import sharp from 'sharp';
import { createDataUri } from '../support/testMedia';
import {
    buildCreateWrite,
    buildDocumentWrite,
    createBackgroundPhone,
    createSiteWithPhone,
    saveWrites,
} from './support/actions';
import { findRecord } from './support/inspection';

/** Saves `write` on the site's phone, and returns the `{ record, bytes }` that the lead's phone receives. */
async function sendFileToLead({ phone, lead }, write) {
    await saveWrites(phone, [write]);
    const leadPhone = await createBackgroundPhone(lead);
    const record = await findRecord(leadPhone, 'fileItems', write.docId);
    const path = await leadPhone
        .getWorkspace()
        .mediaCache.loadPath({ storageKey: record.storageKey, variant: 'original' });
    return { record, bytes: Buffer.from(leadPhone.disk.get(path)) };
}

async function buildPhotoWrite({ phone, project }, bytes) {
    const { storageKey } = await phone.getWorkspace().unsentMedia.importPhoto(createDataUri(bytes));
    const payload = { projectId: project.id, kind: 'photo', name: 'Photo', storageKey };
    return { ...buildCreateWrite('fileItems', payload), mediaKeys: [storageKey] };
}

test('delivers a 4032×3024 photo with EXIF orientation 6 upright, at 1536×2048', async () => {
    const site = await createSiteWithPhone();
    const write = await buildPhotoWrite(site, await createJpeg({ width: 4032, height: 3024, orientation: 6 }));

    const { record, bytes } = await sendFileToLead(site, write);

    expect(record).toMatchObject({ width: 1536, height: 2048 });
    expect((await sharp(bytes).metadata()).autoOrient).toEqual({ width: 1536, height: 2048 });
});

test('delivers a HEIF photo as JPEG in content, extension and type', async () => {
    const site = await createSiteWithPhone();
    const heif = await sharp(await createJpeg())
        .heif({ compression: 'av1' })
        .toBuffer();
    const write = await buildPhotoWrite(site, heif);

    const { record, bytes } = await sendFileToLead(site, write);

    expect((await sharp(bytes).metadata()).format).toBe('jpeg');
    expect(write.payload.storageKey).toMatch(/\.jpg$/);
    expect(record.mimeType).toBe('image/jpeg');
});

test('keeps the other photos when one cannot be converted', async () => {
    const site = await createSiteWithPhone();
    const write = await buildPhotoWrite(site, await createJpeg());

    await expect(buildPhotoWrite(site, 'Not an image')).rejects.toThrow('unsupported image format');

    expect([...site.phone.disk.keys()]).toEqual([
        site.phone.getWorkspace().unsentMedia.getPath(write.payload.storageKey),
    ]);
});

test.each(['Prüfbericht Straße #3 100%.pdf', 'План.pdf'])('delivers "%s" under that name', async (name) => {
    const site = await createSiteWithPhone();
    const write = await buildDocumentWrite(site.phone, site.project, 'pdf');

    const { record, bytes } = await sendFileToLead(site, { ...write, payload: { ...write.payload, name } });

    expect(record.name).toBe(name);
    expect(bytes.toString()).toBe('Concrete log');
});

test('refuses a file above the size limit, and keeps no copy', async () => {
    const { phone, project } = await createSiteWithPhone();
    jest.spyOn(phone.files, 'getSize').mockResolvedValueOnce(MAX_FILE_BYTES + 1);

    await expect(buildDocumentWrite(phone, project)).rejects.toMatchObject({ code: 'too_large' });

    expect(phone.disk.size).toBe(0);
});
