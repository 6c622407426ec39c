import { createAdmin } from '@chalkline/server/test/support/fixtures';
import { screen, within } from '@testing-library/react-native';
import { expectText, fillField, launchApp, pressControl } from '../../support/app';
import { server } from '../../support/server';

test('acceptance check 1: a new project appears in the list as planned', async () => {
    const admin = await createAdmin(server);
    await launchApp(admin);

    await pressControl('Projects', 'tab');
    await pressControl('New project');
    await fillField('Name', 'Hall 3');
    await pressControl('Save');

    await expectText(/^\d{4}-001$/);
    expect(within(await screen.findByRole('button', { name: 'Hall 3' })).getByText('Planned')).toBeOnTheScreen();
    expect(await admin.listRecords('/projects')).toMatchObject([{ name: 'Hall 3', status: 'planned' }]);
});
