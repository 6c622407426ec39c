import { randomUUID } from 'node:crypto';
import { LOGINS } from '../../demo/logins.mjs';
import { reconnectWithRefusal } from '../refusals.mjs';
import { defineScene } from '../scene.mjs';

const POUR_RECORD = 'Concrete pour record';
const STROKE_POINT_COUNT = 70;

const LIFT_PLAN = {
    name: 'Crane lift plan',
    active: true,
    fields: [
        {
            key: 'level',
            type: 'select',
            label: 'Set down on',
            required: true,
            options: Array.from({ length: 9 }, (_, index) => `Level ${index}`),
        },
        {
            key: 'sling',
            type: 'select',
            label: 'Slung with',
            required: false,
            options: ['Chains', 'Straps', 'Spreader beam'],
        },
        { key: 'day', type: 'date', label: 'Day of the lift', required: true, options: [] },
        {
            key: 'cleared',
            type: 'checkbox',
            label: 'The area under the load is cleared and fenced off',
            required: true,
            options: [],
        },
        { key: 'load', type: 'photo', label: 'The slung load', required: true, options: [] },
    ],
};

const markRequired = (label) => `${label}\u00a0*`;
const openFormsTab = (app) => app.page.getByRole('tab', { name: app.t('common.tabs.Forms') }).click();
const startForm = (app, name) => app.pressControl(app.t('forms.start.open', { name }));

/** Adds LIFT_PLAN and enough copies for the search field to appear, each with an unsent edit. */
function queueTemplates({ page }) {
    const writes = [LIFT_PLAN.name, 'Hoist lift plan', 'Tandem lift plan', 'Telehandler lift plan'].flatMap((name) => {
        const target = { collection: 'templates', docId: randomUUID() };
        return [
            { ...target, op: 'create', payload: { ...LIFT_PLAN, name } },
            { ...target, op: 'update', payload: { fields: LIFT_PLAN.fields.slice(1) } },
        ];
    });
    return page.evaluate(
        (items) => globalThis.chalkline.runtime.sessionStore.getState().workspace.saveWrites(items),
        writes,
    );
}

async function drawSignature({ page }) {
    const box = await page.getByTestId('signature-pad').boundingBox();
    const getPoint = (index) => [
        box.x + box.width * (0.2 + (0.62 * index) / STROKE_POINT_COUNT) + 16 * Math.sin(index / 2),
        box.y + box.height * 0.55 + (56 - index * 0.65) * Math.cos(index / 2),
    ];
    await page.mouse.move(...getPoint(0));
    await page.mouse.down();
    for (let index = 1; index <= STROKE_POINT_COUNT; index++) {
        await page.mouse.move(...getPoint(index));
    }
    await page.mouse.up();
}

defineScene('filling and signing a form offline', async (app) => {
    await app.signIn(LOGINS.worker);
    await app.setOffline(true);
    await app.pressControl(app.t('forms.fillForm'));
    await app.capture('forms-choose');
    await startForm(app, POUR_RECORD);
    await app.capture('form-empty');
    await app.pressControl(new RegExp(`^${app.t('projects.project')}: `));
    await app.capture('form-project');
    await app.pressText('NB-014');
    await app.fillField(markRequired('Building element'), 'Floor slab, axes C to E');
    await app.pressControl('C30/37', 'radio');
    await app.fillField(markRequired('Concrete poured (m³)'), '1.2.5');
    await app.pressControl(app.t('forms.fill.submit'));
    await app.capture('form-invalid-number');
    await app.fillField(markRequired('Concrete poured (m³)'), '12,5');
    await app.pressControl('Test cubes taken', 'checkbox');
    await app.page
        .getByRole('button', { name: app.t('photos.addPhoto') })
        .first()
        .click();
    await app.pressControl(app.t('photos.camera.gallery'));
    await app.pressControl(app.t('common.next'));
    await app.pressControl(app.t('forms.fill.submit'));
    await app.capture('form-missing-signature');

    await app.pressControl(`${markRequired('Signature')}: ${app.t('forms.signature.sign')}`);
    await app.pressControl(app.t('common.done'));
    await app.capture('form-signature-empty');
    await drawSignature(app);
    await app.capture('form-signature');
    await app.pressControl(app.t('common.close'));
    await app.capture('form-signature-discard');
    await app.pressControl(app.t('common.cancel'));
    await app.pressControl(app.t('common.done'));
    await app.capture('form-signed');
    await app.pressControl(`${markRequired('Signature')}: ${app.t('forms.signature.signed')}`);
    await app.capture('form-signature-menu');

    await app.openPath('/');
    await app.expectText(app.t('forms.fill.draftSaved'));
    await app.capture('form-restored');
    const draftEntries = await app.page.evaluate(() =>
        Object.entries(localStorage).filter(([key]) => key.startsWith('draft/')),
    );
    await app.pressControl(app.t('forms.fill.submit'));
    await app.expectText(app.t('forms.fill.submitted'));
    await app.capture('form-submitted');
    await app.openPath('/forms?section=submissions');
    await app.expectText(app.t('sync.state.pending'));
    await app.capture('forms-submissions');

    // As if the app had been killed before it removed the draft.
    await app.page.evaluate((entries) => entries.forEach((entry) => localStorage.setItem(...entry)), draftEntries);
    await app.openPath('/');
    await app.expectText(app.t('forms.fill.alreadySubmitted.title'));
    await app.capture('form-already-submitted');

    await app.pressControl(app.t('forms.fill.alreadySubmitted.action'));
    await reconnectWithRefusal(app, 403, { code: 'forbidden' });
    await app.capture('form-not-sent');
    await app.openPath('/forms?section=submissions');
    await app.expectText(app.t('sync.state.failed'));
    await app.capture('forms-submissions-not-sent');
});

defineScene('drafts and a rejected form', async (app) => {
    await app.signIn(LOGINS.worker);
    await app.setOffline(true);
    await openFormsTab(app);
    await app.capture('forms');
    await startForm(app, 'Daily site report');
    await app.page.getByRole('radio').first().click();
    await app.capture('form-daily-report');
    await app.pressControl(app.t('common.back'));
    await app.pressControl(app.t('forms.sections.submissions'), 'tab');
    await app.pressControl(app.t('approvals.status.rejected'));
    await app.capture('forms-rejected');
    await app.pressText(app.t('approvals.status.rejected'));
    await app.pressControl(app.t('forms.copy'));
    await app.capture('form-copied');
    await app.pressControl(app.t('common.back'));
    await app.findText(app.t('forms.fill.draftSaved')).waitFor({ state: 'hidden' });
    await app.pressControl(app.t('common.back'));
    await app.pressControl(app.t('forms.sections.start'), 'tab');
    await app.capture('forms-drafts');
    await app.pressControl(app.t('forms.drafts.delete'));
    await app.capture('forms-delete-draft');
    await app.openPath('/projects');
    await app.openProject('Hall 3', 'forms');
    await app.capture('forms-project-drafts');
});

defineScene('forms for an admin', async (app) => {
    await app.signIn(LOGINS.admin);
    await app.setOffline(true);
    await app.openProject('Hall 3', 'forms');
    await app.capture('forms-project');
    await app.pressControl(app.t('common.back'));
    await app.openProject('Harbour Quarter, Block B', 'forms');
    await app.pressControl(app.t('approvals.status.rejected'));
    await app.capture('forms-no-status-match');
    await app.pressControl(app.t('common.back'));
    await app.openProject('Tram depot extension', 'forms');
    await app.capture('forms-project-empty');
    await queueTemplates(app);
    await app.openPath('/forms');
    await app.expectText(LIFT_PLAN.name);
    await app.capture('forms-admin');
    await app.fillField(app.t('forms.start.search'), 'Scaffold');
    await app.capture('forms-no-results');
    await app.fillField(app.t('forms.start.search'), 'Crane');
    await startForm(app, LIFT_PLAN.name);
    await app.capture('form-unsent-template-edit');
    await app.pressControl(app.t('forms.fill.submit'));
    await app.capture('form-errors');
    await app.page.getByRole('combobox').selectOption('Level 4');
    await app.capture('form-picker');
});

defineScene('forms of a new company', async (app) => {
    await app.signIn(LOGINS.emptyAdmin);
    await openFormsTab(app);
    await app.capture('forms-empty');
    await app.pressControl(app.t('forms.sections.submissions'), 'tab');
    await app.capture('forms-submissions-empty');
});

defineScene('forms without a project', async (app) => {
    await app.signIn(LOGINS.newWorker);
    await openFormsTab(app);
    await app.capture('forms-no-project');
});
