import { readFile } from 'node:fs/promises';
import { buildStarterTemplate } from '@chalkline/domain/starterTemplates';
import { getDemoDate, getDemoTime } from './demoTime.mjs';
import { SUBMISSIONS } from './submissions.mjs';

const TEXTS_URL = new URL('../../mobile/src/i18n/locales/en/templates.json', import.meta.url);
const STARTER_IDS = ['dailyReport', 'safetyInspection', 'extraWork', 'deliveryCheck'];

const CUSTOM_TEMPLATES = [
    {
        name: 'Concrete pour record',
        fields: [
            { key: 'element', type: 'text', label: 'Building element', required: true },
            { key: 'grade', type: 'select', label: 'Grade', required: true, options: ['C25/30', 'C30/37', 'C35/45'] },
            { key: 'volume', type: 'number', label: 'Concrete poured (m³)', required: true },
            { key: 'cubes', type: 'checkbox', label: 'Test cubes taken' },
            { key: 'strikeDate', type: 'date', label: 'Strike formwork on' },
            { key: 'photos', type: 'photo', label: 'Photos' },
            { key: 'signature', type: 'signature', label: 'Signature', required: true },
        ],
    },
    {
        name: 'Winter shutdown',
        active: false,
        fields: [
            { key: 'water', type: 'checkbox', label: 'Site water drained', required: true },
            { key: 'crane', type: 'checkbox', label: 'Crane free to slew', required: true },
        ],
    },
];

async function createTemplates(admin) {
    const { starters } = JSON.parse(await readFile(TEXTS_URL, 'utf8'));
    const templates = {};
    for (const id of STARTER_IDS) {
        templates[id] = await admin.createRecord('templates', buildStarterTemplate(id, starters[id]));
    }
    for (const template of CUSTOM_TEMPLATES) {
        await admin.createRecord('templates', template);
    }
    return templates;
}

/** Replaces the asset name, or the list of them, of each field in `assets` with storage keys. */
async function uploadAnswers(user, assets) {
    const uploadAsset = async (name) => (await user.uploadAsset(name)).storageKey;
    const values = {};
    for (const [key, names] of Object.entries(assets)) {
        values[key] = await (Array.isArray(names) ? Promise.all(names.map(uploadAsset)) : uploadAsset(names));
    }
    return values;
}

export async function seedForms({ people, projects }) {
    const templates = await createTemplates(people.petra);
    for (const { template, project, author, dayOffset, time, values, assets, review } of SUBMISSIONS) {
        const payload = {
            templateId: templates[template].id,
            templateVersion: 1,
            projectId: projects[project].id,
            values: { date: getDemoDate(dayOffset), ...values, ...(await uploadAnswers(people[author], assets)) },
        };
        const { id } = await people[author].createRecord('submissions', payload, getDemoTime(dayOffset, time));
        if (review) {
            const { reviewer, ...decision } = review;
            await people[reviewer].updateRecord('submissions', id, decision, getDemoTime(dayOffset, '17:20'));
        }
    }
}
