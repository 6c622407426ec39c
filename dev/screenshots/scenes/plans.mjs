import { getDemoAsset } from '../../demo/demoUser.mjs';
import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

async function openPlans(app, login, projectName) {
    await app.signIn(login);
    await app.openProject(projectName, 'defects');
    await app.pressControl(app.t('defects.filter.plan'));
}

function tapPlan(app) {
    const { width, height } = app.page.viewportSize();
    return app.page.mouse.click(width * 0.5, height * 0.5);
}

async function panPlan({ page }) {
    await page.mouse.move(40, 300);
    await page.mouse.down();
    await page.mouse.move(140, 300, { steps: 10 });
    await page.mouse.up();
}

async function saveDefect(app, title) {
    await app.pressControl(app.t('photos.addPhoto'));
    await app.pressControl(app.t('photos.camera.shutter'));
    await app.pressControl(app.t('common.next'));
    await app.fillField(app.t('defects.fields.title'), title);
    await app.pressControl(app.t('common.save'));
    await app.findControl(app.t('plans.pin.add')).waitFor();
}

async function pickDocument(app, file) {
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.pressControl(app.t('plans.add.pickDocument'));
    await (await fileChooser).setFiles(file);
}

defineScene('pins on a plan', async (app) => {
    await openPlans(app, LOGINS.worker, 'Hall 3');
    await app.setOffline(true);
    await app.capture('plan');
    await app.pressControl(new RegExp(app.t('plans.cluster', { count: 0 }).replace('0', '\\d')));
    await app.capture('plan-zoomed');
    await panPlan(app);
    await app.pressControl(/Crack in plaster ·/);
    await app.capture('plan-card');
    await app.pressControl('Crack in plaster');
    await app.capture('plan-excerpt');
    await app.pressControl(app.t('plans.showOnPlan', { name: 'Ground floor' }));
    await app.capture('plan-focused');
    await app.pressControl(app.t('plans.filters.responsibleIds'));
    await app.pressControl(app.t('plans.filters.isOverdue'));
    await app.capture('plan-no-matches');
});

defineScene('a defect from a plan', async (app) => {
    await openPlans(app, LOGINS.lead, 'Hall 3');
    await app.setOffline(true);
    await app.pressControl(app.t('plans.zoomIn'));
    await app.pressControl(app.t('plans.pin.add'));
    await app.capture('plan-add-pin');
    await tapPlan(app);
    await app.expectText(app.t('plans.pin.moveHint'));
    await app.capture('plan-add-pin-placed');
    await app.pressControl(app.t('plans.pin.startDefect'));
    await app.findText(app.t('plans.pin.isSet')).scrollIntoViewIfNeeded();
    await app.capture('plan-pin-row');
    await app.pressText(app.t('plans.pin.isSet'));
    await app.capture('plan-pin-picker');
    await app.pressControl(app.t('common.done'));
    await saveDefect(app, 'Floor joint open');
    await app.capture('plan-pin-waiting');

    await app.pressControl(app.t('plans.pin.add'));
    await tapPlan(app);
    await app.pressControl(app.t('plans.pin.startDefect'));
    await saveDefect(app, 'Floor coating peels');
    await app.pressControl(app.t('plans.cluster', { count: 2 }));
    await app.capture('plan-cluster');
});

defineScene('managing plans', async (app) => {
    await openPlans(app, LOGINS.lead, 'Hall 3');
    await app.setOffline(true);
    await app.pressControl(app.t('plans.switch'));
    await app.capture('plan-list');
    await app.pressControl(app.t('common.close'));
    await app.pressControl(app.t('plans.options'));
    await app.pressControl(app.t('plans.rename'));
    await app.fillField(app.t('plans.name'), 'Ground floor, revision C');
    await app.capture('plan-rename');
    await app.pressControl(app.t('common.save'));
    await app.capture('plan-pending');
    await app.pressControl(app.t('plans.options'));
    await app.pressControl(app.t('plans.remove.action'));
    await app.capture('plan-remove-blocked');
});

defineScene('removing the last plan', async (app) => {
    // Only thumbnails arrive, because their URLs have a query.
    await app.page.route(/\/files\/[^?]+$/, (route) => route.abort());
    await openPlans(app, LOGINS.admin, 'Harbour Quarter, Block B');
    await app.setOffline(true);
    await app.expectText(app.t('plans.notDownloaded'));
    await app.capture('plan-not-downloaded');
    await app.pressControl(app.t('plans.options'));
    await app.pressControl(app.t('plans.remove.action'));
    await app.capture('plan-remove');
    await app.pressControl(app.t('plans.remove.confirm'));
    await app.capture('plans-empty');
    await app.pressControl(app.t('plans.add.title'));
    await app.capture('plan-upload-offline');
});

defineScene('adding a plan', async (app) => {
    await openPlans(app, LOGINS.lead, 'Hall 3');
    await app.pressControl(app.t('plans.switch'));
    await app.pressControl(app.t('plans.add.title'));
    await pickDocument(app, {
        name: 'First floor.pdf',
        mimeType: 'application/pdf',
        buffer: Buffer.from('%PDF-1.7 cut off'),
    });
    await app.expectText('First floor.pdf');
    await app.pressControl(app.t('plans.add.submit'));
    await app.expectText(app.t('errors.fields.broken_pdf'));
    await app.capture('plan-upload-broken');

    await app.pressControl(app.t('plans.add.removeFile'));
    await pickDocument(app, (await getDemoAsset('floor-plan.pdf')).path);
    await app.expectText('floor-plan.pdf');
    // The request stays unanswered, so the demo data does not change.
    await app.page.route('**/projects/*/plans', () => {});
    await app.pressControl(app.t('plans.add.submit'));
    await app.capture('plan-upload-progress');
});
