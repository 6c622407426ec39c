import { TZDate } from '@date-fns/tz';
import { useTranslation } from 'react-i18next';
import { Header, LEAD_CARD_OVERLAP } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StatTileGrid } from '../../components/StatTile';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser, useOrganization } from '../../hooks/useWorkspace';
import { NewDefectButton } from '../defectForm/NewDefectButton';
import { DefectsToCheckTile, MyDefectsTile } from '../defects/DefectTiles';
import { MyDefectsSection } from '../defects/MyDefectsSection';
import { SyncBadge } from '../sync/SyncBadge';

function getDayPeriod(hour) {
    if (hour < 12) {
        return 'morning';
    }
    return hour < 18 ? 'afternoon' : 'evening';
}

function HomeHeader() {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const hour = new TZDate(useNow(), useOrganization().timeZone).getHours();
    return (
        <Header
            leading="none"
            overline={t(`home.greeting.${getDayPeriod(hour)}`)}
            title={user.displayName}
            overlap={LEAD_CARD_OVERLAP}
            actions={<SyncBadge />}
        />
    );
}

export function HomeScreen() {
    return (
        <Screen>
            <HomeHeader />
            <ScrollContent overlapsHeader>
                <StatTileGrid>
                    <MyDefectsTile />
                    <DefectsToCheckTile />
                </StatTileGrid>
                <NewDefectButton />
                <MyDefectsSection />
            </ScrollContent>
        </Screen>
    );
}
