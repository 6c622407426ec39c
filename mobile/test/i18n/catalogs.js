import path from 'node:path';
import { createI18n } from '../../src/i18n';
import { listPaths, readText } from './sources';

// The field code `too_many` is not a plural form.
const PLURAL_SUFFIX = /(?<!\.too)_(zero|one|two|few|many|other)$/;
const EXPORT_KIT_DIRECTORY = 'server/src/exports';

function listEntries(tree, prefix = '') {
    return Object.entries(tree).flatMap(([name, value]) =>
        typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
    );
}

export function removePluralSuffix(key) {
    return key.replace(PLURAL_SUFFIX, '');
}

/** Returns the app's texts by dotted key, as i18next holds them. */
function readAppTexts(locale) {
    return Object.fromEntries(listEntries(createI18n([locale]).getResourceBundle(locale, 'translation')));
}

function readServerTexts(directory, locale) {
    return Object.fromEntries(listEntries(JSON.parse(readText(`${directory}/locales/${locale}.json`))));
}

const serverDirectories = listPaths('server/src')
    .filter((entryPath) => path.basename(entryPath) === 'locales')
    .map((entryPath) => path.dirname(entryPath));

/** Each catalog, with the `directory` whose code uses it and the `inheritedTexts` that this code can use too. */
export const CATALOGS = [
    { directory: 'mobile/src', readTexts: readAppTexts, inheritedTexts: {} },
    ...serverDirectories.map((directory) => ({
        directory,
        readTexts: (locale) => readServerTexts(directory, locale),
        inheritedTexts: readServerTexts(EXPORT_KIT_DIRECTORY, 'en'),
    })),
];
