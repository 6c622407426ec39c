import { createSite } from '@chalkline/server/test/support/fixtures';
import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import { fillField, launchApp, pressControl, takePhotos } from '../../support/app';
import { server } from '../../support/server';

export const TITLE = 'Cracked wall tiles';

/** Opens the empty Defect form on a worker's phone. Returns the site and the phone. */
export async function openNewDefect(phoneOptions) {
    const site = await createSite(server);
    const phone = await launchApp(site.worker, phoneOptions);
    await pressControl('New defect');
    return { ...site, phone };
}

export async function fillRequiredFields(photoCount = 1) {
    await pressControl('Add a photo');
    await takePhotos(photoCount);
    await fillField('Title', TITLE);
}

/** Waits until the server has `count` defects, and returns them by number. */
export function waitForDefects(user, count) {
    return waitUntil(async () => {
        const defects = await user.listRecords('/defects');
        return defects.length >= count && defects.sort((first, second) => first.number - second.number);
    });
}

export function listQueuedWrites(phone) {
    return phone
        .getWorkspace()
        .outbox.listItems()
        .map(({ op, collection, payload }) => ({ op, collection, payload }));
}

export function failNextOutboxWrite(phone) {
    jest.spyOn(phone.keyValueStorage, 'multiSet').mockRejectedValueOnce(new Error('The disk is full'));
}
