import { buildChangeEvents, buildDefectHistory, listRepairPhotoIds } from '../src/defectHistory.js';

const REPAIRED_DEFECT = { status: 'ready_for_check', responsibleIds: ['marek'] };

function buildEvent(id, time, values) {
    return {
        id,
        type: 'comment',
        userId: 'marek',
        at: `2027-03-15T${time}Z`,
        text: '',
        photoIds: [],
        changes: {},
        ...values,
    };
}

function buildStep(status, time, values) {
    return buildEvent(status, time, { type: 'status', changes: { status: { to: status } }, ...values });
}

test('splits changed fields into an edit and a reassignment', () => {
    const defect = { title: 'Old', responsibleIds: ['ana'] };

    expect(buildChangeEvents(defect, { title: 'New', responsibleIds: ['marek'] })).toEqual([
        { type: 'edited', changes: { title: { from: 'Old', to: 'New' } } },
        { type: 'assigned', changes: { responsibleIds: { from: ['ana'], to: ['marek'] } } },
    ]);
});

test('orders events with equal times by their step', () => {
    const history = buildDefectHistory([
        buildStep('in_progress', '08:00:00'),
        buildEvent('created', '08:00:00', { type: 'created' }),
        buildStep('ready_for_check', '08:00:00'),
    ]);

    expect(history.map(({ id }) => id)).toEqual(['ready_for_check', 'in_progress', 'created']);
});

test('merges a status step with the comment of the same action', () => {
    const events = [
        buildEvent('note', '08:00:00.000', { text: 'Sealed.' }),
        buildStep('ready_for_check', '08:00:00.002'),
    ];

    expect(buildDefectHistory(events)).toMatchObject([{ type: 'status', text: 'Sealed.' }]);
});

test.each([
    ['of another user', { userId: 'ana' }],
    ['a minute later', { at: '2027-03-15T08:01:00Z' }],
    ['that failed', { syncState: 'failed' }],
])('keeps a comment apart from a step %s', (description, values) => {
    const events = [buildEvent('note', '08:00:00'), buildStep('ready_for_check', '08:00:00', values)];

    expect(buildDefectHistory(events)).toHaveLength(2);
});

test('lists only the repair photos since the last reopening', () => {
    const history = buildDefectHistory([
        buildEvent('firstNote', '08:00:00', { photoIds: ['firstRepair'] }),
        buildEvent('reason', '09:00:00', { photoIds: ['flaw'] }),
        buildStep('open', '09:00:00'),
        buildEvent('secondNote', '10:00:00', { photoIds: ['secondRepair'] }),
    ]);

    expect(listRepairPhotoIds(REPAIRED_DEFECT, history)).toEqual(['secondRepair']);
});

test('omits the photos of a user who is not responsible from the repair photos', () => {
    const history = buildDefectHistory([
        buildEvent('hint', '07:00:00', { userId: 'lena', photoIds: ['closeUp'] }),
        buildStep('ready_for_check', '08:00:00'),
    ]);

    expect(listRepairPhotoIds(REPAIRED_DEFECT, history)).toEqual([]);
});

test('lists the photos of a lead who reported the repair', () => {
    const history = buildDefectHistory([
        buildEvent('note', '08:00:00', { userId: 'lena', photoIds: ['repair'] }),
        buildStep('ready_for_check', '08:00:00', { userId: 'lena' }),
    ]);

    expect(listRepairPhotoIds(REPAIRED_DEFECT, history)).toEqual(['repair']);
});

test('lists no repair photos while the work is in progress', () => {
    const history = [buildEvent('note', '08:00:00', { photoIds: ['progress'] })];

    expect(listRepairPhotoIds({ ...REPAIRED_DEFECT, status: 'in_progress' }, history)).toEqual([]);
});
