import { getPeriodInstants } from '@chalkline/domain/periods';
import { listTeamHours, listTeamMembers } from '../storage/queries/team';
import { usePagedRecordQuery, useRecordQuery } from './useRecords';
import { useOrganization, useWorkspace } from './useWorkspace';

export function useTeamHours(period) {
    const { timeZone } = useOrganization();
    const { serverClock } = useWorkspace();
    return usePagedRecordQuery({
        name: 'teamHours',
        collections: ['timeEntries', 'users'],
        params: { ...getPeriodInstants(period, timeZone), timeZone },
        read: (records, params) => listTeamHours(records, params, serverClock.now()),
    });
}

export function useTeamMembers(period) {
    const params = getPeriodInstants(period, useOrganization().timeZone);
    return useRecordQuery({
        name: 'teamMembers',
        collections: ['timeEntries', 'users'],
        read: listTeamMembers,
        params,
    });
}
