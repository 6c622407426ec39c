import { getDemoDate, getDemoTime } from './demoTime.mjs';

const PROJECTS = {
    hall: {
        values: {
            name: 'Hall 3',
            number: 'NB-014',
            client: 'Baltic Logistics',
            address: 'Werftstraße 18, Kiel',
            status: 'active',
            lat: 54.3151,
            lng: 10.1472,
            locationCheckRequired: true,
        },
        dayOffsets: [-312, 112],
        lead: 'lena',
        members: ['marek', 'ana', 'jonas', 'emre', 'max', 'tobias'],
        cover: 'site-steel-hall.jpg',
    },
    harbour: {
        values: {
            name: 'Harbour Quarter, Block B',
            number: 'NB-021',
            client: 'Trave Wohnbau',
            address: 'Am Kai 4, Lübeck',
            status: 'active',
            lat: 53.8742,
            lng: 10.6846,
        },
        dayOffsets: [-190, 340],
        lead: 'tobias',
        members: ['lena', 'marek', 'emre', 'max'],
        cover: 'site-concrete-frame.jpg',
    },
    school: {
        values: {
            name: 'Primary school roof',
            number: 'NB-027',
            client: 'Town of Plön',
            address: 'Lindenweg 2, Plön',
            status: 'paused',
        },
        dayOffsets: [-95, 70],
        lead: 'lena',
        members: ['jonas', 'max'],
        cover: 'site-timber-roof.jpg',
    },
    depot: {
        values: {
            name: 'Tram depot extension',
            number: 'NB-031',
            client: 'Förde Verkehr',
            address: 'Diedrichstraße 5, Kiel',
            status: 'planned',
        },
        dayOffsets: [45, 400],
        lead: 'tobias',
        members: ['ana'],
    },
};

export async function seedProjects(people) {
    const projects = {};
    for (const [name, { values, dayOffsets, lead, members, cover }] of Object.entries(PROJECTS)) {
        const [startDate, endDate] = dayOffsets.map(getDemoDate);
        const memberIds = members.map((member) => people[member].id);
        projects[name] = await people.petra.createRecord('projects', {
            ...values,
            startDate,
            endDate,
            leadId: people[lead].id,
            memberIds,
        });
        if (cover) {
            const photo = await people.petra.createPhoto(projects[name], cover, getDemoTime(-30, '11:20'));
            await people.petra.updateRecord('projects', projects[name].id, { coverPhotoId: photo.id });
        }
    }
    return projects;
}
