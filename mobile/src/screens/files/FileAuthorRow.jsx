import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserLookup } from '../../hooks/useUsers';

export function FileAuthorRow({ fileItem }) {
    const { formatDateTime } = useFormatters();
    const getUser = useUserLookup();
    const author = getUser(fileItem.createdBy);
    return (
        <ListRow
            leading={<Avatar user={author} />}
            title={author.displayName}
            subtitle={formatDateTime(fileItem.createdAt)}
        />
    );
}
