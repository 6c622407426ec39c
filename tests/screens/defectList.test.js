import { advanceDefect } from '@chalkline/server/test/defects/defectFixtures';
import { createDefect, createSite } from '@chalkline/server/test/support/fixtures';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { expectNoText, expectText, fillField, launchApp, openProject, pressControl } from '../support/app';
import { server } from '../support/server';

const OPEN_TITLE = 'Cracked wall tiles';
const REPAIRED_TITLE = 'Leaking pipe';

/** Defect 1 is open and overdue. Defect 2 is ready for check. Both are the worker's. */
async function createSiteWithDefects() {
    const site = await createSite(server);
    const { lead, worker, project } = site;
    const responsibleIds = [worker.id];
    await createDefect(lead, project, { title: OPEN_TITLE, responsibleIds, dueDate: '2020-01-06' });
    const repairedDefect = await createDefect(lead, project, {
        title: REPAIRED_TITLE,
        responsibleIds,
        trade: 'Plumbing',
        priority: 'high',
    });
    await advanceDefect(worker, repairedDefect, 'ready_for_check');
    return site;
}

async function openDefectList(userName = 'lead') {
    const site = await createSiteWithDefects();
    const phone = await launchApp(site[userName]);
    await openProject('Hall 3', 'Defects');
    await expectText(OPEN_TITLE);
    return { ...site, phone };
}

async function selectBothDefects() {
    await pressControl('Select defects');
    await pressControl(OPEN_TITLE, 'checkbox');
    await pressControl(REPAIRED_TITLE, 'checkbox');
}

async function listServerDefects({ phone, lead }) {
    await phone.syncNow();
    return (await lead.listRecords('/defects')).sort((first, second) => first.number - second.number);
}

test('searches by number', async () => {
    await openDefectList();

    await fillField('Search', '#2');

    await expectNoText(OPEN_TITLE);
    await expectText(REPAIRED_TITLE);
});

test('offers a reset when nothing matches', async () => {
    await openDefectList();
    await fillField('Search', 'window');

    await pressControl('Reset search');

    await expectText(OPEN_TITLE);
});

test.each([
    ['Overdue', OPEN_TITLE, REPAIRED_TITLE],
    ['Plumbing', REPAIRED_TITLE, OPEN_TITLE],
])('filters by "%s" from the sheet', async (label, shownTitle, hiddenTitle) => {
    await openDefectList();

    await pressControl('Filter');
    await pressControl(label);
    await pressControl('Done');

    await expectNoText(hiddenTitle);
    await expectText(shownTitle);
    await expectText('Filter · 1');
});

test('keeps a status filter after a visit to a defect', async () => {
    await openDefectList();
    await pressControl('To check: 1');
    await expectNoText(OPEN_TITLE);

    await pressControl(REPAIRED_TITLE);
    await expectText('Defect #2');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'To check: 1' })).toBeSelected();
});

test('starts a selection with a long press', async () => {
    await openDefectList();
    await screen.findByRole('button', { name: 'Select defects' });

    await act(async () => fireEvent(screen.getByRole('button', { name: OPEN_TITLE }), 'longPress'));

    expect(screen.getByRole('checkbox', { name: OPEN_TITLE })).toBeChecked();
});

test('"Select all" includes the defects of pages that are not loaded', async () => {
    const { lead, project } = await createSite(server);
    await Promise.all(Array.from({ length: 45 }, () => createDefect(lead, project)));
    await launchApp(lead);
    await openProject('Hall 3', 'Defects');
    await pressControl('Select defects');

    await pressControl('Select all');

    await expectText('45 selected');
});

test('"Select all" follows the filter', async () => {
    await openDefectList();
    await pressControl('To check: 1');
    await expectNoText(OPEN_TITLE);
    await pressControl('Select defects');

    await pressControl('Select all');

    await expectText('1 selected');
});

test('"Deselect all" empties a complete selection', async () => {
    await openDefectList();
    await selectBothDefects();

    await pressControl('Deselect all');

    await expectText('0 selected');
});

test('changes a selected defect that the search has since hidden', async () => {
    await openDefectList();
    await selectBothDefects();
    await fillField('Search', '#2');
    await expectNoText(OPEN_TITLE);

    await pressControl('Due date');
    await pressControl('Tomorrow');

    await expectText('2 due dates changed');
});

test('links to the plans of a project without defects', async () => {
    const { lead } = await createSite(server);
    await launchApp(lead);
    await openProject('Hall 3', 'Defects');

    await pressControl('Plans');

    await expectText('No plans yet');
});

test('offers no selection to a worker who can change none of the defects', async () => {
    await openDefectList('worker');

    expect(screen.queryByRole('button', { name: 'Select defects' })).toBeNull();
});

test('reassigns the selected defects', async () => {
    const site = await openDefectList();
    await selectBothDefects();

    await pressControl('Reassign');
    await pressControl('Lena Lead', 'checkbox');
    await pressControl('Done');
    await pressControl('Assign');

    await expectText('2 defects reassigned');
    const responsibleIds = [site.lead.id];
    expect(await listServerDefects(site)).toMatchObject([{ responsibleIds }, { responsibleIds }]);
});

test('sets the due date of the selected defects', async () => {
    const site = await openDefectList();
    await selectBothDefects();

    await pressControl('Due date');
    await pressControl('Tomorrow');

    await expectText('2 due dates changed');
    const [first, second] = await listServerDefects(site);
    expect(Date.parse(first.dueDate)).toBeGreaterThan(Date.parse('2020-01-06'));
    expect(second.dueDate).toBe(first.dueDate);
});

test('closes the selected defects that are ready, and names the skipped one', async () => {
    const site = await openDefectList();
    await selectBothDefects();

    await pressControl('Close');
    await pressControl('Close defect');

    await expectText('1 defect closed');
    await expectText('#1 · Not ready for check yet');
    expect(await listServerDefects(site)).toMatchObject([{ status: 'open' }, { status: 'closed' }]);
});

test('disables Close while no selected defect is ready for check', async () => {
    await openDefectList();

    await pressControl('Select defects');
    await pressControl(OPEN_TITLE, 'checkbox');

    expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled();
});

test('lists "My defects" across projects from Home', async () => {
    const { admin, worker } = await createSiteWithDefects();
    const project = await admin.createRecord('projects', { name: 'Hall 4', memberIds: [worker.id] });
    await createDefect(admin, project, { responsibleIds: [worker.id] });
    await launchApp(worker);

    await pressControl('My defects: 3');

    await expectText('3 assigned to you');
    await expectText('#1 · Hall 3');
    await expectText('#1 · Hall 4');
});

test('lists under "To check" only the repairs of projects that the user leads', async () => {
    const { admin, lead } = await createSiteWithDefects();
    const project = await admin.createRecord('projects', { name: 'Hall 4', memberIds: [lead.id] });
    await advanceDefect(admin, await createDefect(admin, project, { title: 'Loose rail' }), 'ready_for_check');
    await launchApp(lead);

    await pressControl('To check: 1');

    await expectText(REPAIRED_TITLE);
    await expectNoText('Loose rail');
});
