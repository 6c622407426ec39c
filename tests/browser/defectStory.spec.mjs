import { openPreviewApp } from '@chalkline/dev/browser/previewApp.mjs';
import { LOGINS } from '@chalkline/dev/demo/logins.mjs';
import { expect, test } from '@playwright/test';

const TITLE = 'Door frame out of plumb';

async function openSignedInApp(browser, login) {
    const app = await openPreviewApp(await (await browser.newContext()).newPage());
    await app.signIn(login);
    return app;
}

async function recordDefect(app) {
    await app.pressControl('New defect');
    await app.pressControl('Add a photo');
    await app.pressControl('Take photo');
    await app.expectText('1 of 10');
    await app.pressControl('Take photo');
    await app.expectText('2 of 10');
    await app.pressControl('Next');
    await app.fillField('Title', TITLE);
    await app.pressControl('Critical', 'radio');
    await app.pressControl('Save');
    await app.expectText('Defect saved');
}

test('a defect recorded offline survives a restart, reaches the lead and is closed', async ({ browser }) => {
    const worker = await openSignedInApp(browser, LOGINS.worker);
    const lead = await openSignedInApp(browser, LOGINS.lead);

    await worker.openProject('Hall 3', 'defects');
    await worker.setOffline(true);
    await recordDefect(worker);
    await worker.openPath('/');
    await worker.openProject('Hall 3', 'defects');
    await worker.pressText(TITLE);
    await worker.expectText('Waiting to send. It is safe on this phone.');
    await worker.setOffline(false);

    await lead.pressText('Marek Kowalski assigned you a defect');
    for (const name of ['Photo 1 of 2', 'Photo 2 of 2']) {
        await expect(lead.findControl(name).locator('img').last()).toHaveJSProperty('naturalWidth', 800);
    }
    await lead.pressControl('Start work');
    await lead.expectText('Work started');
    await lead.pressControl('Ready for check');
    await lead.pressControl('Send for check');
    await lead.pressControl('Close defect');

    await worker.expectText('Lena Brandt closed it');
    expect([...worker.errors, ...lead.errors]).toEqual([]);
});
