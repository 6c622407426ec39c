import { createSite } from '@chalkline/server/test/support/fixtures';
import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import { screen } from '@testing-library/react-native';
import { pressControl } from './app';
import { server } from './server';

export const TEMPLATE_NAME = 'Daily site report';

export async function createSiteWithTemplate(fields) {
    const site = await createSite(server);
    return { ...site, template: await site.admin.createRecord('templates', { name: TEMPLATE_NAME, fields }) };
}

export async function startForm() {
    await pressControl('Forms', 'tab');
    await pressControl(`Start: ${TEMPLATE_NAME}`);
}

export async function signField(label) {
    await pressControl(`${label}: Tap to sign`);
    await pressControl('Draw a stroke');
    await pressControl('Done');
    await screen.findByRole('button', { name: `${label}: Signed` });
}

/** Waits until the server has a submission that awaits review, and returns all of those. */
export function waitForSubmissions(user) {
    return waitUntil(async () => {
        const submissions = await user.listRecords('/submissions', { status: 'submitted' });
        return submissions.length > 0 && submissions;
    });
}
