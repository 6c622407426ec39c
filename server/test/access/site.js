import { createSite, createUser } from '../support/fixtures.js';

export const REVIEWERS = ['admin', 'lead'];
export const CREW = ['memberLead', 'worker'];
export const MEMBERS = [...REVIEWERS, ...CREW];
export const NON_ADMINS = ['lead', ...CREW, 'nonMember'];
export const ORGANIZATION = ['admin', ...NON_ADMINS];
export const ACTIVE_ROLES = [...ORGANIZATION, 'otherAdmin'];
export const ROLES = [...ACTIVE_ROLES, 'disabled'];

/**
 * Creates an organization with one `project` and one user for each role of the matrix:
 *
 * - `admin`: not a member of the project
 * - `lead`: the project's lead
 * - `memberLead`: a lead who is only a member
 * - `worker`: a member
 * - `nonMember`: a lead of the same organization
 * - `disabled`: a disabled admin and member, whose access token has not expired
 * - `otherAdmin`: the admin of another organization
 */
export async function createAccessSite(server, otherAdmin) {
    const { admin, lead, worker, project } = await createSite(server);
    const memberLead = await createUser(admin, { role: 'lead' });
    const nonMember = await createUser(admin, { role: 'lead' });
    const disabled = await createUser(admin, { role: 'admin' });
    const fullProject = await admin.updateRecord('projects', project.id, {
        addMemberIds: [memberLead.id, disabled.id],
    });
    // PATCH /users would also end the session, and hide a missing check of `active`.
    await server.context.pool.query('UPDATE users SET active = false WHERE id = $1', [disabled.id]);
    return { admin, lead, memberLead, worker, nonMember, disabled, otherAdmin, project: fullProject };
}

export function getRole(site, userId) {
    return ROLES.find((role) => site[role].id === userId);
}
