// Headings and role names are listed in the form that `normalizeLabel` returns.
const HEADINGS = {
    name: ['name', 'fullname', 'displayname', 'vollständigername', 'anzeigename', 'vorundnachname'],
    firstName: ['firstname', 'vorname'],
    lastName: ['lastname', 'surname', 'nachname', 'familienname'],
    email: ['email', 'emailaddress', 'mail', 'emailadresse', 'mailadresse'],
    username: ['username', 'benutzername', 'nutzername', 'anmeldename'],
    role: ['role', 'rolle'],
    personnelNumber: ['personnelnumber', 'personnelno', 'employeenumber', 'personalnummer', 'personalnr', 'persnr'],
};

const ROLE_NAMES = {
    worker: ['worker', 'fachkraft', 'mitarbeiter', 'mitarbeiterin', 'arbeiter', 'arbeiterin'],
    lead: ['lead', 'sitelead', 'bauleitung', 'bauleiter', 'bauleiterin'],
    admin: ['admin', 'officeadmin', 'administrator', 'administratorin', 'verwaltung'],
};

/** Drops letter case, spacing and punctuation. */
function normalizeLabel(text) {
    return text
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[^\p{L}\p{N}]/gu, '');
}

function findKeyByLabel(labelsByKey, text) {
    const label = normalizeLabel(text);
    return Object.keys(labelsByKey).find((key) => labelsByKey[key].includes(label));
}

/** Returns the field of each heading, and undefined for an unknown one. A note such as "(optional)" is ignored. */
export function listColumnFields(headings) {
    return headings.map((heading) => findKeyByLabel(HEADINGS, heading.replace(/(?<=.)\([^()]*\)/g, '')));
}

export function isHeaderRow(cells) {
    const fields = listColumnFields(cells);
    const hasName = fields.includes('name') || fields.includes('lastName');
    return hasName && (fields.includes('email') || fields.includes('username'));
}

/** Removes what pasted text brings along: line breaks, no-break spaces, control and zero-width characters. */
function cleanCell(cell = '') {
    return cell
        .normalize()
        .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();
}

// Beside "Vorname", the German heading "Name" means the surname.
function buildDisplayName(firstName, name) {
    return ` ${name} `.includes(` ${firstName} `) ? name : `${firstName} ${name}`.trim();
}

/** Returns the unvalidated user of a row, or null when all of its known columns are empty. */
export function readUserValues(columnFields, cells) {
    const getCell = (field) => cleanCell(cells[columnFields.indexOf(field)]);
    if (!Object.keys(HEADINGS).some(getCell)) {
        return null;
    }
    const roleName = getCell('role') || 'worker';
    return {
        displayName: buildDisplayName(getCell('firstName'), getCell('name') || getCell('lastName')),
        email: getCell('email') || null,
        username: getCell('username') || null,
        personnelNumber: getCell('personnelNumber') || null,
        role: findKeyByLabel(ROLE_NAMES, roleName) ?? roleName,
    };
}
