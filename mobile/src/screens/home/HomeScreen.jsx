import { isAdmin } from '@chalkline/domain/permissions/roles';
import { useState } from 'react';
import { View } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow';
import { LEAD_CARD_OVERLAP } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StatTileGrid } from '../../components/StatTile';
import { useDismissal } from '../../hooks/useDismissal';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useCurrentProjects, useProjects } from '../../hooks/useProjects';
import { useOpenEntry } from '../../hooks/useTimeEntries';
import { useCurrentUser, useSyncState } from '../../hooks/useWorkspace';
import { TodaySection } from '../appointments/TodaySection';
import { ApprovalsTile } from '../approvals/ApprovalsTile';
import { UnreadChatTile } from '../chatList/UnreadChatTile';
import { ClockCard } from '../clock/ClockCard';
import { NewDefectButton } from '../defectForm/NewDefectButton';
import { DefectsToCheckTile, MyDefectsTile } from '../defects/DefectTiles';
import { MyDefectsSection } from '../defects/MyDefectsSection';
import { FillFormButton } from '../forms/FillFormButton';
import { PermissionCard } from '../notifications/PermissionCard';
import { FirstStepsCard } from './FirstStepsCard';
import { HomeHeader } from './HomeHeader';
import { NoProjectCard } from './NoProjectCard';
import { UnreachableCard } from './UnreachableCard';

function PermissionHint() {
    const { permission, requestPermission } = useNotificationPermission();
    const { isVisible, dismissHint } = useDismissal('notificationPermission');
    if (!isVisible || !permission || permission === 'granted') {
        return null;
    }
    return <PermissionCard permission={permission} onRequest={requestPermission} onDismiss={dismissHint} />;
}

function QuickActions() {
    if (useCurrentProjects().length === 0) {
        return null;
    }
    return (
        <ButtonRow>
            <NewDefectButton />
            <FillFormButton />
        </ButtonRow>
    );
}

function HomeSections() {
    const user = useCurrentUser();
    const hasSynced = useSyncState((state) => state.lastSyncAt !== null);
    const { data: projects } = useProjects();
    const { data: openEntry } = useOpenEntry();
    const isUnreachable = useSyncState((state) => !state.isOnline || state.lastError !== null);
    // A user who was removed from their last project must still be able to clock out.
    const isEmpty = projects?.length === 0 && !openEntry;

    if (isEmpty && !hasSynced && isUnreachable) {
        return <UnreachableCard />;
    }
    if (isEmpty && hasSynced) {
        return (
            <>
                {isAdmin(user) ? <FirstStepsCard /> : <NoProjectCard />}
                <PermissionHint />
            </>
        );
    }
    return (
        <>
            <ClockCard />
            <QuickActions />
            {hasSynced && (
                <>
                    {isAdmin(user) && <FirstStepsCard />}
                    <PermissionHint />
                    <TodaySection />
                </>
            )}
            <MyDefectsSection />
        </>
    );
}

export function HomeScreen() {
    // The number of tile rows depends on the role, and their height on the text size.
    const [tilesHeight, setTilesHeight] = useState(0);
    return (
        <Screen>
            <HomeHeader overlap={tilesHeight + LEAD_CARD_OVERLAP} />
            <ScrollContent overlapsHeader>
                <View onLayout={(event) => setTilesHeight(event.nativeEvent.layout.height)}>
                    <StatTileGrid>
                        <MyDefectsTile />
                        <UnreadChatTile />
                        <DefectsToCheckTile />
                        <ApprovalsTile />
                    </StatTileGrid>
                </View>
                <HomeSections />
            </ScrollContent>
        </Screen>
    );
}
