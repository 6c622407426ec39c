import { createDemoDefect } from './defects.mjs';
import { getDemoTime } from './demoTime.mjs';
import { createDemoOrganization } from './demoUser.mjs';
import { LOGINS } from './logins.mjs';

export async function seedOtherOrganizations(backend) {
    const sven = await createDemoOrganization(backend, {
        name: 'Südwerk Bau AG',
        adminName: 'Sven Maurer',
        adminEmail: LOGINS.otherAdmin.identifier,
    });
    const project = await sven.createRecord('projects', {
        name: 'Isar footbridge',
        address: 'Flößergasse 9, München',
        status: 'active',
    });
    await createDemoDefect(sven, project, 'exposed-rebar', getDemoTime(-2, '09:15'), { responsibleIds: [sven.id] });

    await createDemoOrganization(backend, {
        name: 'Newco Construction',
        adminName: 'Alex Morgan',
        adminEmail: LOGINS.emptyAdmin.identifier,
    });
}
