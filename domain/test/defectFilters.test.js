import { countFilterCriteria, EMPTY_DEFECT_FILTER, matchesDefectFilter } from '../src/defectFilters.js';

const defect = {
    number: 12,
    title: 'Tür klemmt',
    description: 'Gap of 8 mm',
    locationNote: 'Room 204',
    trade: 'Joinery',
    status: 'open',
    priority: 'high',
    responsibleIds: ['ana', 'marek'],
    dueDate: '2027-03-14',
};

test.each([
    [{}, true],
    [{ statuses: ['open', 'closed'] }, true],
    [{ statuses: ['closed'] }, false],
    [{ priorities: ['low'] }, false],
    [{ responsibleIds: ['marek', 'emre'] }, true],
    [{ responsibleIds: ['emre'] }, false],
    [{ trades: ['Join'] }, false],
    [{ isOverdue: true }, true],
    [{ statuses: ['open'], priorities: ['low'] }, false],
    [{ searchText: 'TUR room' }, true],
    [{ searchText: 'tür window' }, false],
    [{ searchText: ' #12 ' }, true],
    [{ searchText: '12' }, true],
    [{ searchText: '204' }, true],
    [{ searchText: '#204' }, false],
])('the filter %j matches: %s', (criteria, expected) => {
    expect(matchesDefectFilter(defect, { ...EMPTY_DEFECT_FILTER, ...criteria }, '2027-03-15')).toBe(expected);
});

test('counts each criterion once, and not the search text', () => {
    const filter = { ...EMPTY_DEFECT_FILTER, searchText: 'door', statuses: ['open', 'closed'], isOverdue: true };

    expect(countFilterCriteria(filter)).toBe(2);
});
