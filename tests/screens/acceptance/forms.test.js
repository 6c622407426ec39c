import { screen } from '@testing-library/react-native';
import { expectText, launchApp, pressControl } from '../../support/app';
import {
    createSiteWithTemplate,
    signField,
    startForm,
    TEMPLATE_NAME,
    waitForSubmissions,
} from '../../support/formSteps';

test('acceptance check 10: a form is blocked without its required signature, and goes to Approvals once signed', async () => {
    const { lead, worker } = await createSiteWithTemplate([
        { key: 'signature', label: 'Signature', type: 'signature', required: true },
    ]);
    const workerPhone = await launchApp(worker);

    await startForm();
    await pressControl('Submit');
    await expectText('Sign before you submit.');
    expect(workerPhone.listUnsentChanges()).toEqual([]);
    expect(await lead.listRecords('/submissions')).toEqual([]);

    await signField('Signature *');
    await pressControl('Submit');
    await waitForSubmissions(lead);

    screen.unmount();
    await launchApp(lead);
    await pressControl(/^Approvals: 1$/);
    await expectText(TEMPLATE_NAME);
    expect(await screen.findByRole('button', { name: 'Approve' })).toBeOnTheScreen();
});
