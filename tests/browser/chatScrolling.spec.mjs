import { randomUUID } from 'node:crypto';
import { openPreviewApp } from '@chalkline/dev/browser/previewApp.mjs';
import { DEMO_PASSWORD, LOGINS } from '@chalkline/dev/demo/logins.mjs';
import { buildItem, createApiUser, sendRequest, TEST_PASSWORD } from '@chalkline/server/test/support/apiUser.js';
import { createUser } from '@chalkline/server/test/support/fixtures.js';
import { expect, test } from '@playwright/test';

const MESSAGE_COUNT = 250;
const BATCH_SIZE = 50;
const SCROLL_STEP_PX = 300;
// FlashList ignores scroll events for 100 ms after it has prepended rows.
const SETTLE_DELAY_MS = 400;

async function signInOverApi({ identifier }) {
    const server = { url: process.env.TEST_SERVER_URL };
    const { body: tokens } = await sendRequest(server, 'post', '/auth/login')
        .send({ identifier, password: DEMO_PASSWORD })
        .expect(200);
    const { user } = await createApiUser(server, {}, tokens).getJson('/me');
    return createApiUser(server, user, tokens);
}

/** Opens a new project's thread of MESSAGE_COUNT messages, which the reader has read up to `lastReadNumber`. */
async function openLongThread(page, lastReadNumber) {
    const admin = await signInOverApi(LOGINS.otherAdmin);
    const worker = await createUser(admin);
    const project = await admin.createRecord('projects', {
        name: 'Depot',
        status: 'active',
        leadId: admin.id,
        memberIds: [worker.id],
    });
    const messages = [];

    async function postMessages(count) {
        const items = Array.from({ length: count }, (_, index) => {
            const clientId = randomUUID();
            const text = `Delivery ${messages.length + index + 1}.${' It is at the east gate.'.repeat(index % 4)}`;
            return buildItem('create', 'messages', clientId, { channelId: project.id, clientId, text });
        });
        messages.push(...(await admin.submitItems(items)).map(({ record }) => record));
    }

    while (messages.length < MESSAGE_COUNT) {
        await postMessages(BATCH_SIZE);
    }
    await worker.updateRecord('channelStates', project.id, { lastReadAt: messages[lastReadNumber - 1].sentAt });
    const app = await openPreviewApp(page);
    await app.submitSignIn(worker.email, TEST_PASSWORD);
    await app.openProject(project.name, 'chat');
    return { ...app, postMessages };
}

function findMessage(page, number) {
    return page.getByText(`Delivery ${number}.`).last();
}

async function getTop(page, number) {
    return (await findMessage(page, number).boundingBox()).y;
}

/** Returns the number of the message nearest to the middle of the screen. */
function findMiddleNumber(page) {
    return page.getByText(/^Delivery \d+/).evaluateAll((elements) => {
        const getDistance = (element) => Math.abs(element.getBoundingClientRect().y - window.innerHeight / 2);
        const [nearest] = elements.sort((first, second) => getDistance(first) - getDistance(second));
        return Number(/\d+/.exec(nearest.textContent));
    });
}

/** Scrolls by `distancePx`, and expects the content to move by that distance. */
async function scrollWithoutJump(page, distancePx) {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const number = await findMiddleNumber(page);
    const expectedTop = (await getTop(page, number)) - distancePx;
    await page.mouse.wheel(0, distancePx);
    await expect.poll(() => getTop(page, number)).toBeCloseTo(expectedTop, -1);
}

for (const [direction, distancePx] of [
    ['older', -SCROLL_STEP_PX],
    ['newer', SCROLL_STEP_PX],
]) {
    test(`${direction} messages load without a jump`, async ({ page }) => {
        const app = await openLongThread(page, 125);
        await expect(app.findControl('Jump to latest')).toBeVisible();
        await expect(page.getByText('New messages')).toBeInViewport();

        while (Math.abs((await findMiddleNumber(page)) - 125) < 80) {
            await scrollWithoutJump(page, distancePx);
        }
    });
}

test('a reader at the end follows new messages', async ({ page }) => {
    const app = await openLongThread(page, MESSAGE_COUNT);
    await expect(findMessage(page, MESSAGE_COUNT)).toBeInViewport();

    await app.postMessages(3);

    await expect(findMessage(page, MESSAGE_COUNT + 3)).toBeInViewport();
});

test('a new message does not move a reader who scrolled up', async ({ page }) => {
    const app = await openLongThread(page, MESSAGE_COUNT - 25);
    await expect(app.findControl('Jump to latest')).toBeVisible();
    await scrollWithoutJump(page, -SCROLL_STEP_PX);
    const number = await findMiddleNumber(page);
    const expectedTop = await getTop(page, number);
    const unreadBadge = app.findText(/^\d+$/);
    const unreadCount = Number(await unreadBadge.textContent());

    await app.postMessages(1);

    await expect(unreadBadge).toHaveText(String(unreadCount + 1));
    expect(await getTop(page, number)).toBe(expectedTop);
});

test('sending from the middle of a thread shows the sent message', async ({ page }) => {
    const app = await openLongThread(page, 125);
    await app.fillField('Message', 'On my way');

    await app.pressControl('Send');

    await expect(page.getByLabel(/ · Sent$/)).toBeInViewport();
});

test('the end stays in view while the list shrinks frame by frame, as under a keyboard', async ({ page }) => {
    await openLongThread(page, MESSAGE_COUNT);
    await findMessage(page, MESSAGE_COUNT).hover();

    await page
        .locator('#root')
        .evaluate((root) =>
            root
                .animate({ maxHeight: ['844px', '400px'] }, { duration: 100, fill: 'forwards' })
                .finished.then(() => {}),
        );

    await expect(findMessage(page, MESSAGE_COUNT)).toBeInViewport();
});
