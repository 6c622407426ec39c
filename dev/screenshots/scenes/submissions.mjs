import { LOGINS } from '../../demo/logins.mjs';
import { reconnectWithRefusal } from '../refusals.mjs';
import { defineScene } from '../scene.mjs';

async function scrollToEnd({ page }) {
    await page.mouse.move(180, 400);
    await page.mouse.wheel(0, 3000);
}

defineScene('reviewing a form', async (app) => {
    const { t } = app;
    await app.signIn(LOGINS.lead);
    await app.openProject('Hall 3', 'forms');
    await app.capture('submission-cards');
    await app.openPath('/approvals');
    await app.expectText(t('approvals.approve'));
    await scrollToEnd(app);
    await app.capture('submission-approval-cards');
    await app.pressText('Daily site report');
    await app.capture('submission-review');
    await scrollToEnd(app);
    await app.capture('submission-signature');
    await app.pressControl(t('submissions.export.title'));
    await app.capture('submission-share');
    await app.pressControl(t('common.close'));

    await app.setOffline(true);
    await app.pressControl(t('approvals.approve'));
    await app.findText(t('sync.banner.pending')).scrollIntoViewIfNeeded();
    await app.capture('submission-waiting');
    await reconnectWithRefusal(app, 409, { code: 'already_reviewed' });
    await app.capture('submission-not-sent');
    await app.openPath('/approvals');
    await app.expectText(t('approvals.approve'));
    await app.findText(t('sync.state.failed')).evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await app.capture('approvals-not-sent');
});

defineScene('the reviewed forms of a worker', async (app) => {
    await app.signIn(LOGINS.worker);
    await app.openProject('Hall 3', 'forms');
    await app.pressText('Extra work order');
    await app.capture('submission-rejected');
    await app.pressControl(app.t('common.back'));
    await app.pressText('Safety inspection');
    await app.capture('submission-approved');
    await app.openPath('/submissions/unknown');
    await app.expectText(app.t('common.notFound.title'));
    await app.capture('submission-not-found');
});
