import { LOCALES } from '@chalkline/domain/users';
import { CATALOGS, removePluralSuffix } from './catalogs';
import { listMatches } from './sources';

const TRANSLATED_LOCALES = LOCALES.filter((locale) => locale !== 'en');

// `_zero` is i18next's optional text for a count of 0, so it is compared like a plain key.
const isPluralForm = (key) => key !== removePluralSuffix(key) && !key.endsWith('_zero');
const listPlainKeys = (texts) => Object.keys(texts).filter((key) => !isPluralForm(key));
const listPlaceholders = (text) => listMatches(text, /{{(.+?)}}/g).sort();

describe.each(CATALOGS)('the catalog of $directory', ({ readTexts }) => {
    const englishTexts = readTexts('en');

    test.each(TRANSLATED_LOCALES)('has the English keys in %s', (locale) => {
        expect(listPlainKeys(readTexts(locale)).sort()).toEqual(listPlainKeys(englishTexts).sort());
    });

    test.each(LOCALES)('has every plural form of %s', (locale) => {
        const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
        const pluralKeys = new Set(Object.keys(englishTexts).filter(isPluralForm).map(removePluralSuffix));
        const expectedKeys = [...pluralKeys].flatMap((key) => pluralCategories.map((category) => `${key}_${category}`));

        expect(Object.keys(readTexts(locale)).filter(isPluralForm).sort()).toEqual(expectedKeys.sort());
    });

    test.each(TRANSLATED_LOCALES)('has the English placeholders in %s', (locale) => {
        const differingEntries = Object.entries(readTexts(locale)).filter(([key, text]) => {
            const englishText = englishTexts[key] ?? englishTexts[`${removePluralSuffix(key)}_other`];
            return englishText && listPlaceholders(text).join() !== listPlaceholders(englishText).join();
        });

        expect(differingEntries).toEqual([]);
    });

    test.each(LOCALES)('has no empty text in %s', (locale) => {
        expect(Object.entries(readTexts(locale)).filter(([, text]) => text.trim() === '')).toEqual([]);
    });
});
