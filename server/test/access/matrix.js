// The access matrix. Each collection has a file in collections/, named after it, that exports:
//
//   visibleTo   the roles (see site.js) that see a record, or `(record, site) => roles`.
//               It must also hold for records that the server adds itself.
//   records     name → `(site) => record`, one for each kind of visibility. All are created on one site.
//   actions     name → a row with these fields:
//     op          'create', 'update' or 'delete'; sent through both REST and the Outbox
//     record      `(site) => record`; the record to change, or the parent of a create. Called again after each success.
//     payload     an object, or `({ ...site, user, record }) => payload`
//     request     `({ ...site, user, record }) => response`; replaces `payload` for an action with a route of its own.
//                 Such a row takes `op` only if its route replaces the collection's generic one.
//     allowed     the roles that succeed
//     forbidden   the roles that get 403. All others get 404, and the disabled user 401.
//     statuses    role → status, for any other answer
//     isolated    true gives each success a new site. It is slow: use it for state such as a user's one open entry.
//   An operation without a row must be refused to everyone.
//
// Each export has a file in exports/, named after it, that exports:
//
//   paths       its routes
//   cases       name → a row with `allowed`, `forbidden` and `statuses` as above, and:
//     query       `(site) => query`; also creates the records to export
//     content     optional `{ text, visibleTo }`: the roles whose CSV holds `text`
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { ROLES } from './site.js';

export const SUCCESS = 'success';

async function importRowFiles(directoryName) {
    const rowFiles = [];
    for (const fileName of await readdir(new URL(directoryName, import.meta.url))) {
        const { default: rows } = await import(`./${directoryName}/${fileName}`);
        rowFiles.push({ ...rows, name: path.basename(fileName, '.js') });
    }
    return rowFiles;
}

export const collectionRows = await importRowFiles('collections');
export const exportRows = await importRowFiles('exports');

export function resolveValue(value, ...parameters) {
    return typeof value === 'function' ? value(...parameters) : value;
}

export function toOutcome({ status }) {
    return status < 300 ? SUCCESS : status;
}

/** Returns role → the result of `task(role)`, run for one role after the other. */
export async function mapRoles(task, roles = ROLES) {
    const results = {};
    for (const role of roles) {
        results[role] = await task(role);
    }
    return results;
}

/** Returns role → outcome for a row. */
export function getExpectedOutcomes({ allowed = [], forbidden = [], statuses }) {
    const assignOutcome = (roles, outcome) => Object.fromEntries(roles.map((role) => [role, outcome]));
    return {
        ...assignOutcome(ROLES, 404),
        ...assignOutcome(forbidden, 403),
        ...assignOutcome(allowed, SUCCESS),
        ...statuses,
        disabled: 401,
    };
}
