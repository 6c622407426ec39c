import { getDemoTime } from './demoTime.mjs';

const SCAFFOLD_NOTE = `East facade scaffold is checked and tagged green, load class 3.

Still open:
– Toe board missing on level 2, bay 5
– Netting at the loading bay follows next week

Do not remove any anchors without asking Lena.`;

const DELIVERY_NOTE = `Trucks use the east gate only, between 07:00 and 15:00.
Drivers call the site office 30 minutes ahead. Keep the crane radius clear while unloading.`;

// Project, author, days from today, time, name, and the asset or the note's text.
const FILES_BY_KIND = {
    photo: [
        ['hall', 'marek', -1, '15:20', 'Steel frame, axis C.jpg', 'site-steel-hall.jpg'],
        ['hall', 'ana', -1, '16:05', 'Office wing.jpg', 'site-timber-roof.jpg'],
    ],
    document: [
        ['hall', 'lena', -1, '15:45', 'Site safety briefing.pdf', 'safety-briefing.pdf'],
        ['hall', 'lena', -1, '09:10', 'Concrete deliveries.csv', 'concrete-deliveries.csv'],
        ['hall', 'petra', -2, '08:30', 'Ground floor, revision C.pdf', 'floor-plan.pdf'],
        ['harbour', 'tobias', -3, '07:20', 'Site safety briefing.pdf', 'safety-briefing.pdf'],
    ],
    note: [
        ['hall', 'marek', -1, '15:05', 'Scaffold handover', SCAFFOLD_NOTE],
        ['hall', 'lena', -2, '07:15', 'Deliveries', DELIVERY_NOTE],
    ],
};

export async function seedFileItems({ people, projects }) {
    for (const [kind, files] of Object.entries(FILES_BY_KIND)) {
        for (const [project, author, dayOffset, time, name, source] of files) {
            const user = people[author];
            const content =
                kind === 'note' ? { noteText: source } : { storageKey: (await user.uploadAsset(source)).storageKey };
            const payload = { projectId: projects[project].id, kind, name, ...content };
            await user.createRecord('fileItems', payload, getDemoTime(dayOffset, time));
        }
    }
}
