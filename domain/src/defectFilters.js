import { isDefectOverdue } from './defects.js';
import { matchesSearch } from './search.js';

/** The filter of the defect list, the plan and the exports. An empty list accepts every value. */
export const EMPTY_DEFECT_FILTER = {
    searchText: '',
    statuses: [],
    priorities: [],
    responsibleIds: [],
    trades: [],
    isOverdue: false,
};

function acceptsAny(acceptedValues, values) {
    return acceptedValues.length === 0 || values.some((value) => acceptedValues.includes(value));
}

/** "#12" finds only defect 12. "12" also finds the defects that mention it. */
function matchesDefectSearch(defect, searchText) {
    const [, hashSign, digits] = searchText.trim().match(/^(#?)(\d+)$/) ?? [];
    if (defect.number === Number(digits)) {
        return true;
    }
    return (
        !hashSign && matchesSearch(searchText, [defect.title, defect.description, defect.locationNote, defect.trade])
    );
}

/** `today` is the current `YYYY-MM-DD` day in the organization's time zone. */
export function matchesDefectFilter(defect, filter, today) {
    return (
        acceptsAny(filter.statuses, [defect.status]) &&
        acceptsAny(filter.priorities, [defect.priority]) &&
        acceptsAny(filter.responsibleIds, defect.responsibleIds) &&
        acceptsAny(filter.trades, [defect.trade]) &&
        (!filter.isOverdue || isDefectOverdue(defect, today)) &&
        (filter.searchText === '' || matchesDefectSearch(defect, filter.searchText))
    );
}

/** Counts the criteria of `filter` that are set, apart from its search text. */
export function countFilterCriteria({ statuses, priorities, responsibleIds, trades, isOverdue }) {
    const listCount = [statuses, priorities, responsibleIds, trades].filter((values) => values.length > 0).length;
    return isOverdue ? listCount + 1 : listCount;
}
