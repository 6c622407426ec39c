const RECORD_SCREENS = {
    defects: (id) => ['DefectDetail', { defectId: id }],
    projects: (id) => ['ProjectDetail', { projectId: id }],
    users: () => ['DeletionRequests'],
};

/** Opens the screen of the record `{ collection, id }`. */
export function openRecord(navigation, { collection, id }) {
    navigation.navigate(...RECORD_SCREENS[collection](id));
}
