import { getPeriodInstants } from '@chalkline/domain/periods';
import { keepPreviousData } from '@tanstack/react-query';
import { listTeamHours } from '../storage/queries/team';
import { useRecordQuery } from './useRecords';
import { useOrganization, useWorkspace } from './useWorkspace';

export function useTeamHours(period) {
    const { timeZone } = useOrganization();
    const { serverClock } = useWorkspace();
    return useRecordQuery({
        name: 'teamHours',
        collections: ['timeEntries', 'users'],
        params: { ...getPeriodInstants(period, timeZone), timeZone },
        read: (records, params) => listTeamHours(records, params, serverClock.now()),
        placeholderData: keepPreviousData,
    });
}
