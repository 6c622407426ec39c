import { openPreviewApp } from '@chalkline/dev/browser/previewApp.mjs';
import { LOGINS } from '@chalkline/dev/demo/logins.mjs';
import { expect, test } from '@playwright/test';

test('the defect list keeps its scroll position after a visit to a defect', async ({ page }) => {
    const app = await openPreviewApp(page);
    await app.signIn(LOGINS.lead);
    await app.openProject('Hall 3', 'defects');
    // Offline, a defect that another test records cannot move the rows.
    await app.setOffline(true);
    const card = app.findControl('Mortar missing in bed joint');
    await card.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await expect(app.findControl('Filter')).not.toBeInViewport();
    const expectedBox = await card.boundingBox();

    await card.click();
    await app.expectText('History');
    await app.pressControl('Back');

    await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
});
