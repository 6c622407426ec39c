import { randomUUID } from 'node:crypto';
import notificationTexts from '@chalkline/mobile/src/i18n/locales/en/notifications.json';
import { advanceDefect, submitComment } from '@chalkline/server/test/defects/defectFixtures';
import { createAppointment } from '@chalkline/server/test/support/appointmentFixtures';
import { createDefect, createSite } from '@chalkline/server/test/support/fixtures';
import { act, screen } from '@testing-library/react-native';
import { expectNoText, expectText, launchApp, openDeepLink, pressControl, restartApp } from '../support/app';
import { reviewWorkerForm, reviewWorkerRequest, sendLeadMessage } from '../support/notificationFixtures';
import { server } from '../support/server';

const DEFECT_TEXT = 'Third row from the door';
const APPOINTMENT_TEXT = 'Meet at the east gate';
const CANCELLED_TEXT = 'This appointment was cancelled';

function assignDefect({ lead, worker, project }) {
    return createDefect(lead, project, { description: DEFECT_TEXT, responsibleIds: [worker.id] });
}

async function repairDefect(site) {
    const defect = await assignDefect(site);
    await advanceDefect(site.worker, defect, 'ready_for_check');
    return defect;
}

// Only a scheduled job sends this type, and the shared test server runs none.
async function storeOverdueReminder(site, phone) {
    const { id, projectId, number, title, createdAt } = await assignDefect(site);
    const target = { collection: 'defects', id };
    const record = {
        id: randomUUID(),
        type: 'defect_overdue',
        userId: site.worker.id,
        projectId,
        target,
        params: { number, title, actorId: null },
        createdAt,
        readAt: null,
    };
    await phone.getWorkspace().records.saveWriteResults([{ collection: 'notifications', id: record.id, record }]);
}

function addAppointment({ lead, project }) {
    return createAppointment(lead, project, { note: APPOINTMENT_TEXT });
}

// `title` is the notification's, and `text` appears only on the screen that it opens.
const LINK_CASES = {
    defect_assigned: { title: 'assigned you a defect', text: DEFECT_TEXT, causeNotification: assignDefect },
    defect_commented: {
        title: 'commented on a defect',
        text: DEFECT_TEXT,
        causeNotification: async (site) =>
            submitComment(site.lead, await assignDefect(site), { text: 'Tiles ordered.' }),
    },
    defect_ready_for_check: {
        role: 'lead',
        title: 'marked a defect ready',
        text: DEFECT_TEXT,
        causeNotification: repairDefect,
    },
    defect_reopened: {
        title: 'reopened a defect',
        text: DEFECT_TEXT,
        causeNotification: async (site) =>
            site.lead.updateRecord('defects', (await repairDefect(site)).id, { status: 'open', reopenCount: 0 }),
    },
    defect_overdue: { title: 'A defect is overdue', text: DEFECT_TEXT, causeNotification: storeOverdueReminder },
    deletion_requested: {
        role: 'admin',
        title: 'requested data deletion',
        text: 'Deletion requests',
        causeNotification: ({ worker }) => worker.request('post', '/me/deletion-request'),
    },
    appointment_created: { title: 'invited you', text: APPOINTMENT_TEXT, causeNotification: addAppointment },
    appointment_changed: {
        title: 'changed an appointment',
        text: APPOINTMENT_TEXT,
        causeNotification: async (site) =>
            site.lead.updateRecord('appointments', (await addAppointment(site)).id, { title: 'Site meeting' }),
    },
    appointment_cancelled: {
        title: 'cancelled an appointment',
        text: CANCELLED_TEXT,
        causeNotification: async (site) => site.lead.submitDelete('appointments', (await addAppointment(site)).id),
    },
    time_request_approved: {
        title: 'approved your time request',
        text: /Night pour/,
        causeNotification: (site) => reviewWorkerRequest(site, 'approved'),
    },
    time_request_rejected: {
        title: 'rejected your time request',
        text: /Night pour/,
        causeNotification: (site) => reviewWorkerRequest(site, 'rejected'),
    },
    submission_approved: {
        title: 'approved your form',
        text: 'Formwork on axis C',
        causeNotification: (site) => reviewWorkerForm(site, 'approved'),
    },
    submission_rejected: {
        title: 'rejected your form',
        text: 'Formwork on axis C',
        causeNotification: (site) => reviewWorkerForm(site, 'rejected'),
    },
    chat_message: {
        title: 'Lena Lead in Hall 3',
        text: '2 members',
        causeNotification: (site) => sendLeadMessage(site),
    },
};

/** Launches the worker's app, and then pulls `count` notifications about new appointments. */
async function launchWithAlerts(count) {
    const site = await createSite(server);
    const phone = await launchApp(site.worker);
    await Promise.all(Array.from({ length: count }, () => addAppointment(site)));
    await phone.syncNow();
    return { ...site, phone, alert: phone.deviceState.getState().alerts.at(-1) };
}

function tapAlert(phone, alert) {
    return act(async () => phone.runtime.services.push.tapAlert(alert));
}

test.each(Object.keys(notificationTexts.types))('a notification of type %s opens its record', async (type) => {
    const { role = 'worker', title, text, causeNotification } = LINK_CASES[type];
    const site = await createSite(server);
    const phone = await launchApp(site[role]);
    await causeNotification(site, phone);
    await phone.syncNow();
    await openDeepLink('notifications');

    await pressControl(new RegExp(title));

    await expectText(text);
});

test('a tapped alert marks its notification as read', async () => {
    const { phone, worker, alert } = await launchWithAlerts(1);

    await tapAlert(phone, alert);
    await expectText(APPOINTMENT_TEXT);
    await phone.syncNow();

    expect(await worker.listRecords('/notifications')).toMatchObject([{ readAt: expect.any(String) }]);
});

test('an alert that launches the app opens its record', async () => {
    const { phone, alert } = await launchWithAlerts(1);
    screen.unmount();
    await tapAlert(phone, alert);

    await restartApp(phone);

    await expectText(APPOINTMENT_TEXT);
});

test('an alert fetches a record that has not synced', async () => {
    const site = await createSite(server);
    const phone = await launchApp(site.worker, { deviceState: { isForeground: false } });
    const { id } = await addAppointment(site);

    await tapAlert(phone, { id: randomUUID(), target: { collection: 'appointments', id } });

    await expectText(APPOINTMENT_TEXT);
});

test('a summary alert opens the list', async () => {
    const { phone, alert } = await launchWithAlerts(3);

    await tapAlert(phone, alert);

    await expectText('3 unread');
});

test('"Mark all read" reaches the server', async () => {
    const { phone, worker } = await launchWithAlerts(2);
    await pressControl('Notifications · 2 unread');

    await pressControl('Mark all read');
    await expectNoText('2 unread');
    await phone.syncNow();

    expect((await worker.listRecords('/notifications')).filter(({ readAt }) => readAt)).toHaveLength(2);
});
