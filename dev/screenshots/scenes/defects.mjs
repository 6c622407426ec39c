import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

function refuseLastWrite(app) {
    return app.page.evaluate(() => {
        const { outbox } = globalThis.chalkline.runtime.sessionStore.getState().workspace;
        return outbox.markRefused(outbox.listItems().at(-1), { code: 'forbidden' });
    });
}

defineScene('defect list, search and filter', async (app) => {
    await app.signIn(LOGINS.lead);
    await app.openProject('Hall 3', 'defects');
    await app.capture('defects');
    await app.fillField(app.t('defects.filter.search'), 'water');
    await app.expectText(app.t('defects.closedSection'));
    await app.capture('defects-search');
    await app.fillField(app.t('defects.filter.search'), '#999');
    await app.expectText(app.t('common.noResults.title'));
    await app.capture('defects-no-results');
    await app.pressControl(app.t('common.clearSearch'));
    await app.pressControl(app.t('defects.filter.title'));
    await app.pressControl(app.t('defects.priority.critical'));
    await app.pressControl(app.t('defects.filter.overdue'));
    await app.capture('defects-filter');
    await app.pressControl(app.t('common.done'));
    await app.capture('defects-filtered');
});

defineScene('several defects at once', async (app) => {
    await app.signIn(LOGINS.lead);
    await app.openProject('Hall 3', 'defects');
    await app.setOffline(true);
    await app.pressControl(app.t('defects.bulk.select'));
    await app.pressControl('Live wires in open junction box', 'checkbox');
    await app.pressControl('Rebar exposed on column', 'checkbox');
    await app.pressControl('Pipe opening not fire-stopped', 'checkbox');
    await app.capture('defects-selection');
    await app.pressControl(app.t('defects.bulk.reassign.action'));
    await app.pressControl('Marek Kowalski', 'checkbox');
    await app.capture('defects-reassign');
    await app.pressControl(app.t('common.done'));
    await app.capture('defects-reassign-confirm');
    await app.pressControl(app.t('common.close'));
    await app.findText(app.t('defects.bulk.reassign.question', { count: 3 })).waitFor({ state: 'hidden' });
    await app.pressControl(app.t('defects.bulk.close.action'));
    await app.capture('defects-close');
    await app.pressControl(app.t('defects.bulk.close.confirm', { count: 1 }));
    await app.expectText(app.t('defects.bulk.skipped', { count: 2 }));
    await app.capture('defects-skipped');
    await app.pressControl(app.t('common.done'));
    await app.pressControl(app.t('defects.bulk.select'));
    await app.pressControl(app.t('defects.bulk.selectAll'));
    await app.expectText(app.t('defects.bulk.selectNone'));
    await app.capture('defects-all-selected');
});

defineScene('checking a repair', async (app) => {
    await app.signIn(LOGINS.lead);
    await app.pressText(app.t('defects.toCheck.title'));
    await app.capture('defects-to-check');
    await app.pressText('Pipe opening not fire-stopped');
    await app.capture('defect-detail');
    await app.setOffline(true);
    await app.pressControl(app.t('defects.actions.open'));
    await app.expectText(app.t('defects.comment.open.hint'));
    await app.pressControl(app.t('defects.comment.open.submit'));
    await app.capture('defect-reopen');
    await app.fillField(app.t('defects.comment.open.text'), 'The label is missing on the corridor side.');
    await app.pressControl(app.t('defects.comment.open.submit'));
    await app.findText(app.t('defects.history.created')).scrollIntoViewIfNeeded();
    await app.capture('defect-history');
    await app.findText(app.t('defects.statusSaved.open')).waitFor({ state: 'hidden' });
    await refuseLastWrite(app);
    await app.findText(app.t('sync.banner.failed')).scrollIntoViewIfNeeded();
    await app.capture('defect-not-sent');
    await app.pressControl(app.t('common.back'));
    await app.capture('defects-not-sent');
});

defineScene('defects of a worker', async (app) => {
    await app.signIn(LOGINS.worker);
    await app.capture('home-worker');
    await app.pressControl(app.t('common.seeAll'));
    await app.capture('defects-mine');
    await app.pressText('Rebar exposed on column');
    await app.capture('defect-detail-worker');
    await app.pressControl(app.t('defects.actions.ready_for_check'));
    await app.capture('defect-ready-for-check');
    await app.openPath(new URL(app.page.url()).pathname.replace('/comment', '/edit'));
    await app.expectText(app.t('defectForm.notEditable'));
    await app.capture('defect-form-not-editable');
});

defineScene('no assigned defects', async (app) => {
    await app.signIn(LOGINS.newWorker);
    await app.pressControl(`${app.t('defects.mine.title')}: 0`);
    await app.capture('defects-mine-empty');
});

defineScene('no defects to check', async (app) => {
    await app.signIn(LOGINS.emptyAdmin);
    await app.pressControl(`${app.t('defects.toCheck.title')}: 0`);
    await app.capture('defects-to-check-empty');
});

defineScene('a project without defects', async (app) => {
    await app.signIn(LOGINS.admin);
    await app.openProject('Tram depot extension', 'defects');
    await app.expectText(app.t('defects.empty.title'));
    await app.capture('defects-empty');
});
