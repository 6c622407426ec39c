import { getDemoAsset } from './demoUser.mjs';

// Positions on floor-plan.pdf by the location of a defect. Closed defects cannot be edited, so they get none.
const PIN_POSITIONS = {
    'East facade': { x: 0.859, y: 0.485 },
    Stairs: { x: 0.712, y: 0.3 },
    'Office 0.04': { x: 0.8, y: 0.585 },
    'Plant room': { x: 0.146, y: 0.222 },
    'Column C4': { x: 0.374, y: 0.481 },
    'Loading bay': { x: 0.545, y: 0.66 },
    Washroom: { x: 0.734, y: 0.553 },
    Mezzanine: { x: 0.467, y: 0.16 },
};

async function createDemoPlan(lead, project, name, assetName) {
    const [file, renderedFile] = await Promise.all([assetName, 'floor-plan.png'].map(getDemoAsset));
    return lead.createPlan({ projectId: project.id, name, file, renderedFile });
}

export async function seedPlans({ people, projects: { hall, harbour }, defects }) {
    const findLead = (project) => Object.values(people).find(({ id }) => id === project.leadId);
    const [groundFloor] = await Promise.all([
        createDemoPlan(findLead(hall), hall, 'Ground floor', 'floor-plan.pdf'),
        createDemoPlan(findLead(harbour), harbour, 'Workshop wing', 'floor-plan.png'),
    ]);
    for (const { id, projectId, locationNote, createdAt } of defects) {
        const position = PIN_POSITIONS[locationNote];
        if (projectId === hall.id && position) {
            const pinnedAt = new Date(Date.parse(createdAt) + 60_000).toISOString();
            await findLead(hall).updateRecord(
                'defects',
                id,
                { pin: { planId: groundFloor.id, ...position } },
                pinnedAt,
            );
        }
    }
}
