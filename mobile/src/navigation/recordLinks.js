const RECORD_SCREENS = {
    defects: (id) => ['DefectDetail', { defectId: id }],
    projects: (id) => ['ProjectDetail', { projectId: id }],
    appointments: (id) => ['AppointmentDetail', { appointmentId: id }],
    channels: (id) => ['ChatThread', { channelId: id }],
    fileItems: (id) => ['FileViewer', { fileItemId: id }],
    timeEntries: (id) => ['TimeEntry', { entryId: id }],
    timeRequests: (id) => ['TimeRequestDetail', { requestId: id }],
    templates: (id) => ['TemplateEditor', { templateId: id }],
    submissions: (id) => ['Submission', { submissionId: id }],
    users: () => ['DeletionRequests'],
};

export function hasRecordScreen({ collection }) {
    return collection in RECORD_SCREENS;
}

/** Opens the screen of the record `{ collection, id }`. */
export function openRecord(navigation, { collection, id }) {
    navigation.navigate(...RECORD_SCREENS[collection](id));
}
