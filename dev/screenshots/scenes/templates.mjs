import { LOGINS } from '../../demo/logins.mjs';
import { reconnectWithRefusal } from '../refusals.mjs';
import { defineScene } from '../scene.mjs';

const LONG_NAME = 'Weekly inspection of tower cranes, hoists and lifting accessories';

async function openTemplates(app, login) {
    await app.signIn(login);
    await app.openPath('/templates');
    await app.expectText(app.t('templates.gallery.title'));
    await app.setOffline(true);
}

defineScene('editing a template', async (app) => {
    const { t } = app;
    await openTemplates(app, LOGINS.admin);
    await app.capture('templates');
    await app.fillField(t('templates.search'), 'xyz');
    await app.capture('templates-no-results');
    await app.pressControl(t('common.clearSearch'));

    await app.pressControl(t('templates.actionsFor', { name: 'Concrete pour record' }));
    await app.capture('templates-menu');
    await app.pressControl(t('common.edit'));
    await app.capture('template-editor');
    await app.pressText('Grade');
    await app.capture('template-field');
    await app.pressControl(t('templates.field.remove'));
    await app.capture('template-remove-field');
    await app.pressControl(t('common.cancel'));
    await app.pressControl(t('templates.editor.reorder'));
    await app.pressControl(t('templates.editor.moveUp', { label: 'Grade' }));
    await app.capture('template-order');
    await app.pressControl(t('common.done'));
    await app.pressControl(t('templates.preview.title'));
    await app.capture('template-preview');

    await app.openPath('/');
    await app.expectText(t('defectForm.draft.restored'));
    await app.capture('template-draft');
});

defineScene('the first templates of a company', async (app) => {
    const { t } = app;
    await openTemplates(app, LOGINS.emptyAdmin);
    await app.capture('templates-empty');
    await app.pressText(t('templates.starters.safetyInspection.name'));
    await app.capture('template-starter');
    await app.pressControl(t('common.back'));

    await app.pressControl(t('templates.new'));
    await app.capture('template-new');
    await app.pressControl(t('common.save'));
    await app.expectText(t('templates.editor.fieldsRequired'));
    await app.capture('template-no-fields');
    await app.fillField(t('templates.editor.name'), LONG_NAME);
    await app.pressControl(t('templates.editor.addField'));
    await app.capture('template-field-types');
    await app.pressText(t('templates.typeHints.select'));
    await app.fillField(t('templates.field.label'), 'Ropes and hook');
    await app.pressControl(t('common.save'));
    await app.expectText(t('errors.fields.options_required'));
    await app.capture('template-no-options');

    await app.fillField(t('templates.field.option', { position: 1 }), 'Good');
    await app.pressControl(t('common.save'));
    await app.pressControl(t('templates.gallery.add', { name: t('templates.starters.dailyReport.name') }));
    await app.capture('templates-waiting');

    await reconnectWithRefusal(app, 403, { code: 'forbidden' });
    await app.capture('templates-not-sent');
    await app.pressText(LONG_NAME);
    await app.capture('template-not-sent');
    await app.pressControl(t('common.close'));
    await app.openPath('/forms');
    await app.expectText(t('forms.start.noProject.title'));
    await app.capture('forms-no-project-admin');
});
