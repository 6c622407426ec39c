async function submitUpdate({ observer, writeLog }, collection, id, payload) {
    writeLog.addApiUpdate(collection, id, payload);
    const { status } = await observer.submitUpdate(collection, id, payload);
    expect(status).toBeLessThan(500);
}

/** Changes of rights through the API, which no phone knows of until it pulls. The server refuses some of them. */
export const accessActions = {
    async changeMembership({ simulation, user, choose }) {
        const projects = await simulation.observer.listRecords('/projects');
        const project = choose(projects.sort((first, second) => first.number.localeCompare(second.number)));
        const field = project.memberIds.includes(user.id) ? 'removeMemberIds' : 'addMemberIds';
        await submitUpdate(simulation, 'projects', project.id, { [field]: [user.id] });
    },

    async changeLead({ simulation, choose, chooseRecord }) {
        const project = await chooseRecord('projects');
        await submitUpdate(simulation, 'projects', project.id, { leadId: choose(simulation.users).id });
    },

    changeRole({ simulation, user, choose }) {
        return submitUpdate(simulation, 'users', user.id, { role: choose(['admin', 'lead', 'worker']) });
    },

    async revokeSession({ phone }) {
        const { accessToken } = JSON.parse(phone.device.secureStorage.entries.get('tokens'));
        const { sid } = JSON.parse(Buffer.from(accessToken.split('.')[1], 'base64url'));
        await phone.user.request('delete', `/me/sessions/${sid}`);
    },
};
