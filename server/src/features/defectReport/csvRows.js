const CELL_GETTERS = {
    number: (defect) => defect.number,
    title: (defect) => defect.title,
    description: (defect) => defect.description,
    status: (defect, t) => t(`status.${defect.status}`),
    priority: (defect, t) => t(`priority.${defect.priority}`),
    responsible: (defect) => defect.responsibleNames.join(', '),
    dueDate: (defect) => defect.dueDate,
    overdue: (defect, t) => t(defect.isOverdue ? 'yes' : 'no'),
    location: (defect) => defect.locationNote,
    trade: (defect) => defect.trade,
    plan: (defect) => defect.plan?.name ?? null,
    createdOn: (defect) => defect.createdOn,
    createdBy: (defect) => defect.creatorName,
    closedOn: (defect) => defect.closedOn,
    photoCount: (defect) => defect.photos.length,
    repairPhotoCount: (defect) => defect.repairPhotos.length,
};

export function buildCsvRows(defects, { t }) {
    return [
        Object.keys(CELL_GETTERS).map((field) => t(`fields.${field}`)),
        ...defects.map((defect) => Object.values(CELL_GETTERS).map((getCell) => getCell(defect, t))),
    ];
}
