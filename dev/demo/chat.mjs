import { randomUUID } from 'node:crypto';
import { getDemoTime } from './demoTime.mjs';

// Synthesized speech.
const VOICE_CLIP = {
    kind: 'voice',
    asset: 'voice-message.m4a',
    durationS: 12,
    levels: [
        53, 100, 39, 76, 53, 62, 66, 48, 73, 28, 61, 50, 85, 70, 57, 47, 55, 49, 58, 57, 100, 53, 67, 87, 83, 53, 62,
        77, 66, 24, 85, 30,
    ],
};
const FLOOR_PLAN = { kind: 'document', asset: 'floor-plan.pdf', name: 'Ground floor rev C.pdf' };
const REBAR_PHOTO = { kind: 'photo', asset: 'exposed-rebar.jpg' };
const FRAME_PHOTO = { kind: 'photo', asset: 'site-concrete-frame.jpg' };

const LAST_MESSAGE_TIME = '09:40';

// Each message is `[dayOffset, time, sender, text, attachment]`. Everyone has read all but the last `unreadCount`.
const THREADS = {
    organization: {
        unreadCount: 1,
        messages: [
            [-7, '08:05', 'petra', 'The new jackets have arrived. Pick yours up in the office.'],
            [-7, '08:31', 'jonas', 'Is there one in XL left?'],
            [-7, '08:34', 'petra', 'Yes, I put it aside for you.'],
            [-1, '15:20', 'petra', 'Please check your hours and send any corrections before payroll closes.'],
        ],
    },
    hall: {
        unreadCount: 3,
        messages: [
            [-2, '07:10', 'lena', 'Good morning. The scaffold on the east facade is approved, you can go up.'],
            [-2, '07:14', 'marek', 'Thanks, Ana and I are starting there.'],
            [-1, '11:25', 'lena', 'New drawing from the architect. The plant room door moves by 40 cm.', FLOOR_PLAN],
            [-1, '11:42', 'ana', 'Good timing, that wall is not closed yet.'],
            [-1, '11:43', 'ana', 'Does the lintel stay the same?'],
            [-1, '11:50', 'lena', 'Yes, same lintel.'],
            [-1, '16:05', 'marek', 'Container and gate are locked.'],
            [0, '08:12', 'jonas', 'Concrete truck is here at 10:30. Please keep the east gate clear.'],
            [0, '08:54', 'emre', '', VOICE_CLIP],
            [0, LAST_MESSAGE_TIME, 'ana', 'Column C4, basement', REBAR_PHOTO],
        ],
    },
    harbour: {
        unreadCount: 2,
        mutedBy: ['lena', 'marek'],
        messages: [
            [-3, '13:15', 'tobias', 'The crane inspection is at 7 tomorrow. No lifts before 9.'],
            [-3, '13:22', 'emre', 'Understood, we will tie rebar until then.'],
            [-1, '14:48', 'max', '', FRAME_PHOTO],
            [-1, '14:55', 'tobias', 'Third floor is poured. Well done, everyone.'],
        ],
    },
    school: {
        unreadCount: 0,
        messages: [
            [-7, '10:02', 'jonas', 'The roof is covered and the tarps are tied down.'],
            [-7, '10:20', 'lena', 'Thanks. We go on when the timber arrives.'],
        ],
    },
};

async function uploadAttachment(sender, { asset, ...attachment }) {
    return { ...attachment, storageKey: (await sender.uploadAsset(asset)).storageKey };
}

async function sendMessage(sender, { channelId, text, attachment, sentAt }) {
    const { id } = await sender.createRecord('messages', {
        channelId,
        clientId: randomUUID(),
        text,
        attachment: attachment && (await uploadAttachment(sender, attachment)),
    });
    // The server dates a message by its arrival.
    await sender.backdateMessage(id, sentAt);
}

async function seedThread(people, channel, { messages, unreadCount, mutedBy = [] }) {
    // Early in the morning the chat moves back a day, so that no message lies in the future.
    const dayShift = Date.parse(getDemoTime(0, LAST_MESSAGE_TIME)) > Date.now() ? -1 : 0;
    for (const [index, [dayOffset, time, senderName, text, attachment]] of messages.entries()) {
        const sentAt = getDemoTime(dayOffset + dayShift, time);
        await sendMessage(people[senderName], { channelId: channel.id, text, attachment, sentAt });
        const isLastReadMessage = index === messages.length - unreadCount - 1;
        for (const reader of isLastReadMessage ? channel.readers : [people[senderName]]) {
            await reader.updateRecord('channelStates', channel.id, { lastReadAt: sentAt });
        }
    }
    for (const name of mutedBy) {
        await people[name].updateRecord('channelStates', channel.id, { muted: true });
    }
}

export async function seedChat({ people, projects }) {
    const { organization, ...projectThreads } = THREADS;
    const everyone = Object.values(people);
    await seedThread(people, { id: people.petra.orgId, readers: everyone }, organization);
    for (const [name, thread] of Object.entries(projectThreads)) {
        const { id, memberIds } = projects[name];
        const members = everyone.filter((person) => memberIds.includes(person.id));
        await seedThread(people, { id, readers: [people.petra, ...members] }, thread);
    }
}
