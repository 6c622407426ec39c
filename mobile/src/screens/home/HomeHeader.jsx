import { TZDate } from '@date-fns/tz';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser, useOrganization } from '../../hooks/useWorkspace';
import { NotificationBell } from '../notifications/NotificationBell';
import { SyncBadge } from '../sync/SyncBadge';

// This many characters fit beside the sync badge and the bell on a small phone.
const MAX_FULL_NAME_LENGTH = 12;

function getDayPeriod(hour) {
    if (hour < 12) {
        return 'morning';
    }
    return hour < 18 ? 'afternoon' : 'evening';
}

function getGreetingName({ displayName }) {
    return displayName.length > MAX_FULL_NAME_LENGTH ? displayName.split(' ')[0] : displayName;
}

export function HomeHeader({ overlap }) {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const hour = new TZDate(useNow(), useOrganization().timeZone).getHours();
    return (
        <Header
            leading="none"
            overline={t(`home.greeting.${getDayPeriod(hour)}`)}
            title={getGreetingName(user)}
            overlap={overlap}
            actions={
                <>
                    <SyncBadge />
                    <NotificationBell />
                </>
            }
        />
    );
}
