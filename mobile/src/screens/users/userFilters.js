import { matchesSearch } from '@chalkline/domain/search';
import { isAnonymized } from '@chalkline/domain/users';

const createRoleFilter = (role) => (user) => user.active && user.role === role;

export const USER_FILTERS = {
    all: (user) => !isAnonymized(user),
    worker: createRoleFilter('worker'),
    lead: createRoleFilter('lead'),
    admin: createRoleFilter('admin'),
    invited: (user) => user.active && !user.hasPassword,
    disabled: (user) => !user.active,
};

export function filterUsers(users, { filterName, searchText }) {
    const candidates = users.filter(USER_FILTERS[filterName]);
    if (searchText === '') {
        return candidates;
    }
    return candidates.filter((user) =>
        matchesSearch(searchText, [user.displayName, user.email, user.username, user.personnelNumber]),
    );
}
