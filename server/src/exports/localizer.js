import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LOCALES } from '@chalkline/domain/users';
import { z } from 'zod';

const DEFAULT_LOCALE = 'en';

export const localeSchema = z.enum(LOCALES).default(DEFAULT_LOCALE);

/** Reads every `<locale>.json` in `directoryUrl`, which ends in a slash. Returns the catalogs by locale. */
export function loadCatalogs(directoryUrl) {
    const fileNames = readdirSync(directoryUrl).filter((name) => name.endsWith('.json'));
    return Object.fromEntries(
        fileNames.map((name) => [path.parse(name).name, JSON.parse(readFileSync(new URL(name, directoryUrl), 'utf8'))]),
    );
}

const commonCatalogs = loadCatalogs(new URL('locales/', import.meta.url));

function createTranslator(catalogs, locale) {
    const searchedCatalogs = [locale, DEFAULT_LOCALE].map((name) => ({ ...commonCatalogs[name], ...catalogs[name] }));
    return (key, values) =>
        searchedCatalogs
            .map((catalog) => key.split('.').reduce((node, name) => node?.[name], catalog))
            .find((text) => text !== undefined)
            .replace(/{{(\w+)}}/g, (placeholder, name) => values[name]);
}

/** Words and formats the values of one export. `catalogs` comes from `loadCatalogs`. */
export function createLocalizer({ catalogs, locale, timeZone }) {
    const t = createTranslator(catalogs, locale);
    const formatLocale = t('common.formatLocale');
    // A `YYYY-MM-DD` date parses as midnight UTC, and would be another day in some zones.
    const dateFormat = new Intl.DateTimeFormat(formatLocale, { dateStyle: 'medium', timeZone: 'UTC' });
    const dateTimeFormat = new Intl.DateTimeFormat(formatLocale, { dateStyle: 'medium', timeStyle: 'short', timeZone });
    const numberFormat = new Intl.NumberFormat(formatLocale, { useGrouping: false, maximumFractionDigits: 10 });
    const fixedFormat = new Intl.NumberFormat(formatLocale, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
    return {
        locale,
        t,
        formatDate: (isoDate) => dateFormat.format(new Date(isoDate)),
        formatDateTime: (instant) => dateTimeFormat.format(new Date(instant)),
        formatNumber: (number) => numberFormat.format(number),
        formatFixedNumber: (number) => fixedFormat.format(number),
    };
}
