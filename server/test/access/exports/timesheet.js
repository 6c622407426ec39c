import { ACTIVE_ROLES, MEMBERS, ORGANIZATION, REVIEWERS } from '../site.js';

async function recordWorkday({ worker, project }, date) {
    const entry = await worker.createRecord('timeEntries', { projectId: project.id, clockIn: `${date}T06:07:00Z` });
    await worker.updateRecord('timeEntries', entry.id, { clockOut: `${date}T14:00:00Z` });
    return { from: date, to: date };
}

const content = { text: '07:07', visibleTo: [...REVIEWERS, 'worker'] };

export default {
    paths: ['/exports/timesheet.pdf', '/exports/timesheet.csv'],
    cases: {
        everyone: { query: (site) => recordWorkday(site, '2026-12-01'), allowed: ACTIVE_ROLES, content },
        'one person': {
            query: async (site) => ({ ...(await recordWorkday(site, '2026-12-02')), userId: site.worker.id }),
            allowed: ORGANIZATION,
            content,
        },
        'one project': {
            query: async (site) => ({ ...(await recordWorkday(site, '2026-12-03')), projectId: site.project.id }),
            allowed: MEMBERS,
            content,
        },
    },
};
