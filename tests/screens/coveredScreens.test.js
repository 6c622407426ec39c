import { createMessage } from '@chalkline/server/test/support/chatFixtures';
import { createSite } from '@chalkline/server/test/support/fixtures';
import { screen } from '@testing-library/react-native';
import { expectText, launchApp, openDeepLink, pressControl } from '../support/app';
import { server } from '../support/server';

const PREVIEW_TEXT = /: The crane is here/;

async function openChatList() {
    const site = await createSite(server);
    const phone = await launchApp(site.worker);
    await openDeepLink('chat');
    await expectText(site.project.name);
    return { ...site, phone };
}

test('a covered screen reads a change only once it is uncovered', async () => {
    const { lead, project } = await openChatList();
    await openDeepLink(`chat/${project.id}`);

    await createMessage(lead, project.id);
    await expectText('The crane is here.');
    expect(screen.queryAllByText(PREVIEW_TEXT, { includeHiddenElements: true }).length).toBe(0);

    await pressControl('Back');
    await expectText(PREVIEW_TEXT);
});

test('a tab shows what changed while it was inactive', async () => {
    const { lead, project, phone } = await openChatList();
    await pressControl('More', 'tab');
    await createMessage(lead, project.id);
    await phone.syncNow();

    await pressControl(/Chat/, 'tab');

    await expectText(PREVIEW_TEXT);
});
