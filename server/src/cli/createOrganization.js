import { parseArgs } from 'node:util';
import { createOrganization } from '../features/organizations/service.js';
import { runDatabaseCommand } from './runCommand.js';

const OPTION_NAMES = ['name', 'time-zone', 'admin-name', 'admin-email'];

await runDatabaseCommand(async (context) => {
    const { values } = parseArgs({
        options: Object.fromEntries(OPTION_NAMES.map((name) => [name, { type: 'string' }])),
    });
    const missingName = OPTION_NAMES.find((name) => !values[name]);
    if (missingName) {
        throw new Error(`The option --${missingName} is required`);
    }
    const { orgId, signInCode } = await createOrganization(context, {
        name: values.name,
        timeZone: values['time-zone'],
        adminName: values['admin-name'],
        adminEmail: values['admin-email'],
    });
    console.log(`Created organization ${orgId}`);
    console.log(`Sign-in code: ${signInCode}`);
});
