import { buildMessageRows } from '../../src/screens/chat/messageRows';

function buildMessage(senderId, time) {
    return { id: time, senderId, sentAt: `2027-01-${time}:00.000Z` };
}

function buildRows(messages, values) {
    const range = { messages, precedingMessage: null, anchor: { kind: 'latest', messageId: null }, ...values };
    return buildMessageRows(range, 'Europe/Berlin');
}

test("starts a day at midnight in the organization's time zone", () => {
    const rows = buildRows(['04T10:00', '04T22:59', '04T23:00'].map((time) => buildMessage('ana', time)));

    expect(rows.map((row) => row.pillDate)).toEqual(['2027-01-04', null, '2027-01-05']);
});

test('repeats no day for an older unsent message', () => {
    const rows = buildRows(['05T08:00', '04T08:00', '05T09:00'].map((time) => buildMessage('ana', time)));

    expect(rows.map((row) => row.pillDate)).toEqual(['2027-01-05', null, null]);
});

test('groups messages until the sender changes or five minutes pass', () => {
    const rows = buildRows([
        buildMessage('ana', '04T10:00'),
        buildMessage('ana', '04T10:05'),
        buildMessage('ana', '04T10:11'),
        buildMessage('emre', '04T10:12'),
    ]);

    expect(rows.map((row) => row.startsGroup)).toEqual([true, false, true, true]);
    expect(rows.map((row) => row.endsGroup)).toEqual([false, true, true, true]);
});

test('starts a group at the first unread message', () => {
    const messages = [buildMessage('ana', '04T10:00'), buildMessage('ana', '04T10:01')];

    const rows = buildRows(messages, { anchor: { kind: 'unread', messageId: messages[1].id } });

    expect(rows[1]).toMatchObject({ isFirstUnread: true, startsGroup: true });
});

test('keeps a row unchanged when older messages load', () => {
    const [older, newer] = [buildMessage('ana', '04T10:00'), buildMessage('ana', '04T10:01')];

    expect(buildRows([older, newer])[1]).toEqual(buildRows([newer], { precedingMessage: older })[0]);
});
