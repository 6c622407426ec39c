import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Header, LEAD_CARD_OVERLAP } from '../../components/Header';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { DetailSkeleton } from '../../components/Skeleton';
import { SyncBanner } from '../../components/SyncState';
import { useClockState, useClockStore } from '../../hooks/useClock';
import { useCurrentProjects, useProjects } from '../../hooks/useProjects';
import { useLastWorkEntry, useOpenEntry } from '../../hooks/useTimeEntries';
import { NoProjectState } from '../projects/NoProjectState';
import { useEntryStatus } from '../time/useEntryStatus';
import { ClockedInCard } from './ClockedInCard';
import { ClockedOutCard } from './ClockedOutCard';
import { OverdueCard } from './OverdueCard';
import { RefusedEntries } from './RefusedEntries';
import { SiteCard } from './SiteCard';
import { TodayEntries } from './TodayEntries';

/** The chosen project, or else the last one worked on, or else the only one. */
function useSelectedProject(projects, lastEntry) {
    const projectId = useClockState((state) => state.selectedProjectId) ?? lastEntry?.projectId;
    return projects.length === 1 ? projects[0] : projects.find(({ id }) => id === projectId);
}

function RequestBar({ refusal: { projectId, attemptedAt } }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const params = { type: 'missing', projectId, proposedStart: attemptedAt };
    return (
        <BottomBar>
            <Button
                variant="secondary"
                label={t('clock.requestInstead')}
                onPress={() => navigation.navigate('TimeRequest', params)}
            />
        </BottomBar>
    );
}

function ClockContent({ entry, status, lastEntry, projects, refusal }) {
    const selectedProject = useSelectedProject(projects, lastEntry);
    const entryPosition = entry && { lat: entry.inLat, lng: entry.inLng };

    return (
        <ScrollContent overlapsHeader>
            {!entry && <ClockedOutCard projects={projects} project={selectedProject} />}
            {entry && status !== 'overdue' && <ClockedInCard entry={entry} status={status} projects={projects} />}
            {status === 'overdue' && <OverdueCard key={entry.id} entry={entry} />}
            <SyncBanner syncState={entry?.syncState} />
            <RefusedEntries />
            <SiteCard
                projectId={refusal?.projectId ?? entry?.projectId ?? selectedProject?.id}
                position={refusal ? refusal.position : entryPosition}
                isOutside={refusal?.error.code === 'outside_geofence'}
            />
            <TodayEntries />
        </ScrollContent>
    );
}

export function ClockScreen() {
    const { t } = useTranslation();
    const store = useClockStore();
    const refusal = useClockState((state) => state.refusal);
    const projects = useCurrentProjects();
    const queries = [useOpenEntry(), useLastWorkEntry(), useProjects()];
    const [{ data: entry }, { data: lastEntry }, projectsQuery] = queries;
    const unsettledQuery = queries.find((query) => !query.isSuccess);
    const status = useEntryStatus(entry);
    const isReady = !unsettledQuery && (entry !== null || projects.length > 0);

    // Tomorrow's visit must not open with today's refusal.
    useEffect(() => () => store.setState({ selectedProjectId: null, refusal: null }), [store]);

    return (
        <Screen>
            <Header
                title={t('clock.title')}
                subtitle={isReady && t(`clock.subtitles.${status ?? 'clockedOut'}`)}
                overlap={isReady ? LEAD_CARD_OVERLAP : 0}
            />
            {isReady ? (
                <ClockContent
                    entry={entry}
                    status={status}
                    lastEntry={lastEntry}
                    projects={projects}
                    refusal={refusal}
                />
            ) : (
                <ScrollContent>
                    <QueryPlaceholder query={unsettledQuery ?? projectsQuery} skeleton={<DetailSkeleton />}>
                        <NoProjectState icon="clock" message={t('clock.noProjects')} />
                    </QueryPlaceholder>
                    <RefusedEntries />
                </ScrollContent>
            )}
            {refusal && <RequestBar refusal={refusal} />}
        </Screen>
    );
}
