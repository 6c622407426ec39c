// Each field is [key, type, presence]. Its label and options are texts of the app, under the same key.
const STARTER_FIELDS = {
    dailyReport: [
        ['date', 'date', 'required'],
        ['weather', 'select', 'required'],
        ['temperature', 'number', 'optional'],
        ['crewSize', 'number', 'required'],
        ['workDone', 'text', 'required'],
        ['resources', 'text', 'optional'],
        ['delays', 'text', 'optional'],
        ['siteSecured', 'checkbox', 'optional'],
        ['photos', 'photo', 'optional'],
        ['signature', 'signature', 'required'],
    ],
    safetyInspection: [
        ['date', 'date', 'required'],
        ['area', 'text', 'required'],
        ['protectiveEquipment', 'select', 'required'],
        ['fallProtection', 'select', 'required'],
        ['scaffolds', 'select', 'required'],
        ['excavations', 'select', 'required'],
        ['electrics', 'select', 'required'],
        ['emergency', 'select', 'required'],
        ['actions', 'text', 'optional'],
        ['followUpDate', 'date', 'optional'],
        ['photos', 'photo', 'optional'],
        ['signature', 'signature', 'required'],
    ],
    toolboxTalk: [
        ['date', 'date', 'required'],
        ['topic', 'select', 'required'],
        ['points', 'text', 'required'],
        ['attendees', 'text', 'required'],
        ['concerns', 'text', 'optional'],
        ['understood', 'checkbox', 'required'],
        ['photos', 'photo', 'optional'],
        ['signature', 'signature', 'required'],
    ],
    extraWork: [
        ['date', 'date', 'required'],
        ['orderedBy', 'text', 'required'],
        ['reason', 'select', 'required'],
        ['work', 'text', 'required'],
        ['hours', 'number', 'required'],
        ['resources', 'text', 'optional'],
        ['delaysCompletion', 'checkbox', 'optional'],
        ['photos', 'photo', 'optional'],
        ['clientSignature', 'signature', 'required'],
    ],
    deliveryCheck: [
        ['date', 'date', 'required'],
        ['supplier', 'text', 'required'],
        ['noteNumber', 'text', 'optional'],
        ['goods', 'text', 'required'],
        ['condition', 'select', 'required'],
        ['remarks', 'text', 'optional'],
        ['storage', 'text', 'optional'],
        ['photos', 'photo', 'required'],
        ['signature', 'signature', 'optional'],
    ],
    handover: [
        ['date', 'date', 'required'],
        ['scope', 'text', 'required'],
        ['attendees', 'text', 'required'],
        ['result', 'select', 'required'],
        ['reservations', 'text', 'optional'],
        ['remedyDate', 'date', 'optional'],
        ['keyCount', 'number', 'optional'],
        ['documents', 'checkbox', 'optional'],
        ['photos', 'photo', 'optional'],
        ['signature', 'signature', 'required'],
        ['clientSignature', 'signature', 'required'],
    ],
};

export const STARTER_IDS = Object.keys(STARTER_FIELDS);

/** Returns a template's `{ name, fields }`. A select without options of its own takes `texts.options.default`. */
export function buildStarterTemplate(starterId, texts) {
    const fields = STARTER_FIELDS[starterId].map(([key, type, presence]) => ({
        key,
        type,
        label: texts.labels[key],
        required: presence === 'required',
        options: type === 'select' ? Object.values(texts.options[key] ?? texts.options.default) : [],
    }));
    return { name: texts.name, fields };
}
