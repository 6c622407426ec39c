import { DEFECT_STATUSES } from '@chalkline/domain/defects';
import errors from '../../src/i18n/locales/en/errors.json';
import notifications from '../../src/i18n/locales/en/notifications.json';
import { listMatches, readSource } from './sources';

const ERROR_CODE = /(?:(?:Conflict|Unauthorized)Error\(|(?:ApiError|super)\(\s*\d{3},)\s*'(\w+)'/g;
const FIELD_CODE = /(?:(?:ValidationError\(|fields: ){[^:}]+:|\berror:|\berrors\S+ =|\.refine\(.+,) '(\w+)'/g;
const SNAKE_CASE_STRING = /'([a-z]+(?:_[a-z]+)+)'/g;

// Add a snake_case string here when it is not an error code.
const OTHER_STRINGS = [
    ...DEFECT_STATUSES,
    ...Object.keys(notifications.types),
    // PostgreSQL names
    'chalkline_events',
    'rate_limits',
    'schema_migrations',
    // zod issue codes, which `getIssueCode` replaces
    'too_big',
    'too_small',
];

const source = readSource('domain/src', 'server/src');

test('every code of an API error has a text', () => {
    const codes = listMatches(source, ERROR_CODE);

    expect(codes).toContain('forbidden');
    expect(codes.filter((code) => !errors.codes[code])).toEqual([]);
});

test('every code of an invalid field has a text', () => {
    const codes = listMatches(source, FIELD_CODE);

    expect(codes).toContain('required');
    expect(codes.filter((code) => !errors.fields[code])).toEqual([]);
});

test('every code that reaches its error through a variable has a text', () => {
    const codes = listMatches(source, SNAKE_CASE_STRING).filter((value) => !OTHER_STRINGS.includes(value));

    expect(codes).toContain('outside_geofence');
    expect(codes.filter((code) => !errors.codes[code] && !errors.fields[code])).toEqual([]);
});
