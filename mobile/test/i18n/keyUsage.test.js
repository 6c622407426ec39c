import { CATALOGS, removePluralSuffix } from './catalogs';
import { findUndefinedKeys, findUnusedKeys } from './keyUsage';
import { readSource } from './sources';

// Only the fake server sends this code.
const FAKE_SERVER_KEY = 'errors.codes.needs_real_server';

// Statuses, roles and error codes come from these directories.
const valueSource = readSource('domain/src', 'server/src');
const listKeys = (texts) => Object.keys(texts).map(removePluralSuffix);

describe.each(CATALOGS)('the catalog of $directory', ({ directory, readTexts, inheritedTexts }) => {
    const source = readSource(directory);
    const keys = listKeys(readTexts('en'));

    test('defines every key that the code uses', () => {
        expect(findUndefinedKeys([...keys, ...listKeys(inheritedTexts)], source)).toEqual([]);
    });

    test('has no unused key', () => {
        const unusedKeys = findUnusedKeys(keys, source, valueSource);

        expect(unusedKeys.filter((key) => key !== FAKE_SERVER_KEY)).toEqual([]);
    });
});

describe('the source scan', () => {
    test('reports a misspelled key as undefined', () => {
        expect(findUndefinedKeys(['plans.title'], "t('plans.title'); t('plans.titel')")).toEqual(['plans.titel']);
    });

    test('reports a template literal that matches no key as undefined', () => {
        expect(findUndefinedKeys(['status.open'], 't(`states.${status}`)')).toEqual(['states.${status}']);
    });

    test('reports a key that the code never names as unused', () => {
        expect(findUnusedKeys(['plans.title', 'plans.name'], "t('plans.title')")).toEqual(['plans.name']);
    });

    test('reports a key as unused when its variable segment occurs nowhere', () => {
        const unusedKeys = findUnusedKeys(['status.open', 'status.lost'], 't(`status.${status}`)', "['open']");

        expect(unusedKeys).toEqual(['status.lost']);
    });
});
