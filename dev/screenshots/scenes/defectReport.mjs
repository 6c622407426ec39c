import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

defineScene('defect report sheet', async (app) => {
    const { page, t } = app;
    await app.signIn(LOGINS.lead);
    await app.openProject('Hall 3', 'defects');
    await app.pressControl(t('exports.defects.title'));
    await app.capture('report-sheet');

    const pendingRoute = new Promise((resolve) => page.route('**/exports/**', resolve));
    await app.pressControl(t('exports.share.pdf'));
    await app.expectText(t('exports.steps.downloading'));
    await app.capture('report-progress');

    await (await pendingRoute).abort();
    await app.expectText(t('exports.failed'));
    await app.capture('report-failed');

    await app.pressControl(t('common.close'));
    await app.setOffline(true);
    await app.pressText('Guardrail missing at slab edge');
    await app.pressControl(t('defects.actions.in_progress'));
    await app.pressControl(t('common.back'));
    await app.pressControl(t('exports.defects.title'));
    await app.expectText(t('exports.defects.unsent', { count: 1 }));
    await app.capture('report-offline-unsent');
});
