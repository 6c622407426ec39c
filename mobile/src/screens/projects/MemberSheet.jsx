import { PeopleSheet } from '../../components/PeopleSheet';
import { useUsers } from '../../hooks/useUsers';

/** Picks members of `project`. A former member stays listed while selected, so that they can be removed. */
export function MemberSheet({ project, selectedIds, ...sheetProps }) {
    const { data: users = [] } = useUsers();
    const choices = users.filter(
        ({ id, active }) => selectedIds.includes(id) || (active && project.memberIds.includes(id)),
    );
    return <PeopleSheet users={choices} selectedIds={selectedIds} {...sheetProps} />;
}
