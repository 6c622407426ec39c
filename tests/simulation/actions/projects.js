import { randomUUID } from 'node:crypto';
import { canManageAppointments } from '@chalkline/domain/permissions/appointments';
import { canManageProjects } from '@chalkline/domain/permissions/projects';
import { canLeadProjects } from '@chalkline/domain/permissions/roles';
import { canManageUsers } from '@chalkline/domain/permissions/users';
import { toggleValue } from '@chalkline/mobile/src/utils/collections';
import { buildAppointmentPayload } from '@chalkline/server/test/support/appointmentFixtures';

async function saveProjectForm({ hooks, user, chooseRecord }, getChanges) {
    const { id, name, leadId, memberIds } = await chooseRecord('projects', () => canManageProjects(user));
    const baseValues = { id, name, leadId, memberIds, coverPhotos: [] };
    await hooks.updateProject({ ...baseValues, ...(await getChanges(baseValues)) }, baseValues);
}

function chooseEditableAppointment({ user, chooseRecord }) {
    return chooseRecord('appointments', (appointment, project) => canManageAppointments(user, project));
}

export const projectActions = {
    async createProject({ simulation, hooks, user, label, choose, takePhoto }) {
        if (canManageProjects(user)) {
            const memberIds = simulation.users.map(({ id }) => id);
            const coverPhotos = choose([true, false]) ? [await takePhoto()] : [];
            await hooks.createProject({ id: randomUUID(), name: label, leadId: user.id, memberIds, coverPhotos });
        }
    },

    editProject(context) {
        const { label, choose, takePhoto } = context;
        return saveProjectForm(context, async () => ({
            name: label,
            coverPhotos: choose([true, false]) ? [await takePhoto()] : [],
        }));
    },

    editProjectMembers(context) {
        const member = context.choose(context.simulation.users);
        return saveProjectForm(context, ({ memberIds }) => ({ memberIds: toggleValue(memberIds, member.id) }));
    },

    async editProjectLead(context) {
        const lead = await context.chooseRecord('users', canLeadProjects);
        await saveProjectForm(context, () => ({ leadId: lead.id }));
    },

    async renameUser({ hooks, user, label, chooseRecord }) {
        const { id } = await chooseRecord('users', () => canManageUsers(user));
        await hooks.updateUser(id, { displayName: label });
    },

    async createAppointment({ hooks, user, label, chooseRecord }) {
        const project = await chooseRecord('projects', (record) => canManageAppointments(user, record));
        const values = { id: randomUUID(), title: label, attendeeIds: [], note: '' };
        await hooks.createAppointment(buildAppointmentPayload(project, values));
    },

    async editAppointment(context) {
        const appointment = await chooseEditableAppointment(context);
        await context.hooks.updateAppointment({ ...appointment, title: context.label }, appointment);
    },

    async cancelAppointment(context) {
        await context.hooks.cancelAppointment((await chooseEditableAppointment(context)).id);
    },
};
