import { listStatusSteps } from '@chalkline/domain/defects';
import { getDemoDate, getDemoTime } from './demoTime.mjs';

// Keyed by the name of the photo.
const FINDINGS = {
    'open-junction-box': {
        title: 'Live wires in open junction box',
        priority: 'critical',
        trade: 'Electrical',
        description: 'The cover is missing and the circuit is live. Isolate it before anyone works here.',
    },
    'missing-guardrail': {
        title: 'Guardrail missing at slab edge',
        priority: 'critical',
        trade: 'Scaffolding',
        description: 'About 3 m of the top rail and toe board were taken out for a delivery.',
    },
    'pipe-penetration': {
        title: 'Pipe opening not fire-stopped',
        priority: 'high',
        trade: 'Plumbing',
        description: 'Gap around the heating pipes in the fire wall.',
    },
    'exposed-rebar': {
        title: 'Rebar exposed on column',
        priority: 'high',
        trade: 'Concrete',
        description: 'The cover has spalled over about 40 cm.',
    },
    'broken-tile': { title: 'Cracked wall tiles', priority: 'medium', trade: 'Tiling' },
    'brick-joint': { title: 'Mortar missing in bed joint', priority: 'medium', trade: 'Masonry' },
    'insulation-gap': { title: 'Gap in wall insulation', priority: 'medium', trade: 'Drywall' },
    'wall-crack': { title: 'Crack in plaster', priority: 'low', trade: 'Plastering' },
    'water-stain': { title: 'Water stain on ceiling', priority: 'low', trade: 'Roofing' },
};

// Type, color, first point and last point.
const MARKUP = {
    'open-junction-box': ['arrow', 'red', [0.26, 0.88], [0.49, 0.48]],
    'missing-guardrail': ['circle', 'red', [0.27, 0.25], [0.78, 0.8]],
    'exposed-rebar': ['circle', 'yellow', [0.3, 0.06], [0.68, 0.88]],
};

// A second photo that shows where the finding is.
const OVERVIEW_PHOTOS = { 'missing-guardrail': 'site-concrete-frame', 'exposed-rebar': 'site-steel-hall' };

// The lead's comments, keyed by location.
const COMMENTS = {
    'Column C4': 'The structural engineer wants to see it before you patch it.',
    'Office 0.04': 'Circuit E12 is locked off. The key is in the site office.',
};

const REPAIR_NOTES = {
    'pipe-penetration': 'Packed and sealed on both sides.',
    'broken-tile': 'Two tiles replaced and grouted.',
    'wall-crack': 'Opened, meshed and filled.',
};

// Finding, location, responsible users, status, days since it was recorded, days until it is due.
const DEFECTS_BY_PROJECT = {
    hall: [
        ['wall-crack', 'Reception', ['emre'], 'closed', 26, -18],
        ['broken-tile', 'WC F', ['ana'], 'closed', 22, -12],
        ['insulation-gap', 'Changing room', ['max'], 'closed', 19, -10],
        ['water-stain', 'Corridor', ['marek'], 'closed', 16, -8],
        ['brick-joint', 'East facade', ['marek'], 'open', 9, 11],
        ['wall-crack', 'Stairs', ['emre'], 'ready_for_check', 8, 6],
        ['open-junction-box', 'Office 0.04', ['jonas'], 'in_progress', 6, -2],
        ['pipe-penetration', 'Plant room', ['marek', 'ana'], 'ready_for_check', 4, 4],
        ['exposed-rebar', 'Column C4', ['marek'], 'in_progress', 4, 3],
        ['water-stain', 'Loading bay', ['lena'], 'open', 3, null],
        ['broken-tile', 'Washroom', ['ana'], 'open', 2, 7],
        ['missing-guardrail', 'Mezzanine', ['lena'], 'open', 1, 0],
    ],
    harbour: [
        ['exposed-rebar', 'Basement', ['emre'], 'closed', 15, -6],
        ['insulation-gap', 'Flat 2.03', ['marek', 'max'], 'open', 5, 9],
        ['brick-joint', 'Courtyard wall', ['emre'], 'in_progress', 4, 14],
    ],
    school: [['water-stain', 'Classroom 4', ['max'], 'closed', 40, -30]],
};

async function advanceDefect({ defect, finding, project, responsible, lead }, targetStatus, dayOffset) {
    const stepTimes = { in_progress: '07:35', ready_for_check: '13:52', closed: '15:20' };
    for (const status of listStatusSteps('open', targetStatus)) {
        if (status === 'ready_for_check' && REPAIR_NOTES[finding]) {
            const commentedAt = getDemoTime(dayOffset, stepTimes[status]);
            const photo = await responsible.createPhoto(project, `${finding}-repaired.jpg`, commentedAt);
            await responsible.createRecord(
                'defectEvents',
                { defectId: defect.id, type: 'comment', text: REPAIR_NOTES[finding], photoIds: [photo.id] },
                commentedAt,
            );
        }
        const user = status === 'closed' ? lead : responsible;
        await user.updateRecord(
            'defects',
            defect.id,
            { status, reopenCount: 0 },
            getDemoTime(dayOffset, stepTimes[status]),
        );
    }
}

function listAnnotations(photoName) {
    const [type, color, ...points] = MARKUP[photoName] ?? [];
    return type ? [{ type, color, points }] : [];
}

export async function createDemoDefect(user, project, finding, recordedAt, values) {
    const photoIds = [];
    for (const name of [finding, OVERVIEW_PHOTOS[finding]].filter(Boolean)) {
        const photo = await user.createPhoto(project, `${name}.jpg`, recordedAt, {
            annotations: listAnnotations(name),
        });
        photoIds.push(photo.id);
    }
    return user.createRecord(
        'defects',
        { ...FINDINGS[finding], projectId: project.id, photoIds, ...values },
        recordedAt,
    );
}

/** Returns the defects as they were created. */
export async function seedDefects({ people, projects }) {
    const defects = [];
    for (const [projectName, rows] of Object.entries(DEFECTS_BY_PROJECT)) {
        const project = projects[projectName];
        const lead = Object.values(people).find(({ id }) => id === project.leadId);
        for (const [finding, locationNote, names, status, ageInDays, dueInDays] of rows) {
            const defect = await createDemoDefect(lead, project, finding, getDemoTime(-ageInDays, '14:10'), {
                locationNote,
                responsibleIds: names.map((name) => people[name].id),
                dueDate: dueInDays === null ? null : getDemoDate(dueInDays),
            });
            if (COMMENTS[locationNote]) {
                const comment = { defectId: defect.id, type: 'comment', text: COMMENTS[locationNote] };
                await lead.createRecord('defectEvents', comment, getDemoTime(1 - ageInDays, '08:15'));
            }
            await advanceDefect(
                { defect, finding, project, lead, responsible: people[names[0]] },
                status,
                3 - ageInDays,
            );
            defects.push(defect);
        }
    }
    return defects;
}
