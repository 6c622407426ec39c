import { seedDefects } from './defects.mjs';
import { seedDeletionRequests } from './deletionRequests.mjs';
import { seedOtherOrganizations } from './otherOrganizations.mjs';
import { seedPeople } from './people.mjs';
import { seedPlans } from './plans.mjs';
import { seedProjects } from './projects.mjs';

/** Fills a database that has no organization yet. */
export async function seedDemoData(context) {
    const { rowCount } = await context.pool.query('SELECT FROM organizations LIMIT 1');
    if (rowCount > 0) {
        return;
    }
    const people = await seedPeople(context);
    const projects = await seedProjects(people);
    const defects = await seedDefects({ people, projects });
    await seedPlans({ people, projects, defects });
    await seedDeletionRequests({ people });
    await seedOtherOrganizations(context);
}
