export function buildAppointmentPayload(project, values) {
    return {
        projectId: project.id,
        title: 'Fire safety inspection',
        startsAt: '2099-03-02T09:30:00.000Z',
        endsAt: '2099-03-02T10:30:00.000Z',
        ...values,
    };
}

export function createAppointment(user, project, values) {
    return user.createRecord('appointments', buildAppointmentPayload(project, values));
}
