import { defectUpdateSchema, isDefectOverdue, listStatusSteps } from '../src/defects.js';
import { canEditDefect, canReassignDefect, canSetDefectStatus } from '../src/permissions/defects.js';

test.each([
    ['open', 'in_progress', ['in_progress']],
    ['open', 'ready_for_check', ['in_progress', 'ready_for_check']],
    ['closed', 'open', ['open']],
    ['in_progress', 'open', []],
    ['open', 'open', []],
])('the steps from %s to %s are %j', (fromStatus, toStatus, expected) => {
    expect(listStatusSteps(fromStatus, toStatus)).toEqual(expected);
});

test.each([
    ['open', '2027-03-14', true],
    ['ready_for_check', '2027-03-14', true],
    ['open', '2027-03-15', false],
    ['open', null, false],
    ['closed', '2027-03-14', false],
])('on 15 March, a defect that is %s and due %s is overdue: %s', (status, dueDate, expected) => {
    expect(isDefectOverdue({ status, dueDate }, '2027-03-15')).toBe(expected);
});

test('a status update requires reopenCount', () => {
    expect(defectUpdateSchema.safeParse({ status: 'closed' }).error.issues).toMatchObject([{ path: ['reopenCount'] }]);
});

test('an update gains no fields from parsing', () => {
    expect(defectUpdateSchema.parse({ priority: 'high' })).toEqual({ priority: 'high' });
});

describe('permissions', () => {
    const project = { leadId: 'lead' };
    const users = [
        { id: 'admin', role: 'admin' },
        { id: 'lead', role: 'lead' },
        { id: 'otherLead', role: 'lead' },
        { id: 'creator', role: 'worker' },
        { id: 'responsible', role: 'worker' },
    ];

    function listPermittedIds(isPermitted, status, targetStatus) {
        const defect = { status, createdBy: 'creator', responsibleIds: ['responsible'] };
        return users.filter((user) => isPermitted(user, project, defect, targetStatus)).map((user) => user.id);
    }

    test.each([
        ['open', ['admin', 'lead', 'creator']],
        ['in_progress', ['admin', 'lead']],
        ['closed', []],
    ])('a defect that is %s can be edited by %j', (status, expected) => {
        expect(listPermittedIds(canEditDefect, status)).toEqual(expected);
    });

    test.each([
        ['open', ['admin', 'lead']],
        ['closed', []],
    ])('a defect that is %s can be reassigned by %j', (status, expected) => {
        expect(listPermittedIds(canReassignDefect, status)).toEqual(expected);
    });

    test.each([
        ['open', 'in_progress', ['admin', 'lead', 'responsible']],
        ['in_progress', 'ready_for_check', ['admin', 'lead', 'responsible']],
        ['ready_for_check', 'closed', ['admin', 'lead']],
        ['closed', 'open', ['admin', 'lead']],
    ])('a defect can be moved from %s to %s by %j', (status, targetStatus, expected) => {
        expect(listPermittedIds(canSetDefectStatus, status, targetStatus)).toEqual(expected);
    });
});
