import { createTemplate, NOTES_FIELD, SIGNATURE_FIELD } from '../../support/formFixtures.js';
import { NON_ADMINS, ORGANIZATION } from '../site.js';

const createSiteTemplate = ({ admin }) => createTemplate(admin);
const adminUpdate = { op: 'update', record: createSiteTemplate, allowed: ['admin'], forbidden: NON_ADMINS };

export default {
    visibleTo: ORGANIZATION,
    records: { 'a template': createSiteTemplate },
    actions: {
        'create a template': {
            op: 'create',
            payload: { name: 'Pour record', fields: [NOTES_FIELD] },
            allowed: ['admin', 'otherAdmin'],
            forbidden: NON_ADMINS,
        },
        'change the fields': { ...adminUpdate, payload: { fields: [SIGNATURE_FIELD] } },
        'deactivate a template': { ...adminUpdate, payload: { active: false } },
    },
};
