import { createMessage } from '@chalkline/server/test/support/chatFixtures';
import { createSite } from '@chalkline/server/test/support/fixtures';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { expectNoText, expectText, fillField, launchApp, pressControl } from '../support/app';
import { server } from '../support/server';

let site;

beforeEach(async () => {
    site = await createSite(server);
    await createMessage(site.admin, site.admin.orgId, { text: 'The jackets are here.' });
    await createMessage(site.lead, site.project.id, { text: 'Keep the gate clear.' });
    await launchApp(site.worker);
    await pressControl('Chat', 'tab');
});

function findTabBadge(count) {
    return within(screen.getByRole('tab', { name: 'Chat' })).findByText(String(count));
}

async function pressProjectChatOption(optionName) {
    fireEvent(await screen.findByRole('button', { name: /^Hall 3, 1 unread message/ }), 'longPress');
    await pressControl(optionName);
}

test("a new message updates its chat's row and the tab badge", async () => {
    await createMessage(site.lead, site.project.id, { text: 'The truck is late.' });

    expect(
        await screen.findByRole('button', { name: /^Hall 3, 2 unread messages, Lena: The truck is late/ }),
    ).toBeOnTheScreen();
    expect(await findTabBadge(3)).toBeOnTheScreen();
});

test('a muted chat keeps its count and leaves the tab badge', async () => {
    await pressProjectChatOption('Mute chat');

    expect(await screen.findByRole('button', { name: /^Hall 3, 1 unread message, Muted/ })).toBeOnTheScreen();
    expect(await findTabBadge(1)).toBeOnTheScreen();
});

test('"Mark as read" clears the count of a chat', async () => {
    await pressProjectChatOption('Mark as read');

    expect(await screen.findByRole('button', { name: /^Hall 3, Lena:/ })).toBeOnTheScreen();
});

test('the search narrows the chats by name', async () => {
    await fillField('Search chats', 'hall');

    await expectText('Lena: Keep the gate clear.');
    await expectNoText('Ada: The jackets are here.');
});
