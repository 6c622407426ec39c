import { seedAppointments } from './appointments.mjs';
import { seedChat } from './chat.mjs';
import { createDatabaseBackend } from './databaseBackend.mjs';
import { seedDefects } from './defects.mjs';
import { seedDeletionRequests } from './deletionRequests.mjs';
import { seedFileItems } from './fileItems.mjs';
import { seedForms } from './forms.mjs';
import { seedOtherOrganizations } from './otherOrganizations.mjs';
import { seedPeople } from './people.mjs';
import { seedPlans } from './plans.mjs';
import { seedProjects } from './projects.mjs';
import { seedTimeEntries } from './timeEntries.mjs';
import { seedTimeRequests } from './timeRequests.mjs';

/** `backend` comes from `createDatabaseBackend` or `createFakeBackend`. */
export async function seedBackend(backend) {
    const people = await seedPeople(backend);
    const projects = await seedProjects(people);
    const defects = await seedDefects({ people, projects });
    await seedPlans({ people, projects, defects });
    await seedFileItems({ people, projects });
    await seedAppointments({ people, projects });
    await seedTimeEntries({ people, projects });
    await seedTimeRequests({ people, projects });
    await seedChat({ people, projects });
    await seedForms({ people, projects });
    await seedDeletionRequests({ people });
    await seedOtherOrganizations(backend);
}

/** Fills a database that has no organization yet. */
export async function seedDemoData(context) {
    const { rowCount } = await context.pool.query('SELECT FROM organizations LIMIT 1');
    if (rowCount === 0) {
        await seedBackend(createDatabaseBackend(context));
    }
}
