import { CountBadge } from '../../components/CountBadge';
import { useUnreadMessageCount } from '../../hooks/useChannels';

export function UnreadChatBadge({ style }) {
    return <CountBadge count={useUnreadMessageCount().data} style={style} />;
}
