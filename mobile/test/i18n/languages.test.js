import { LOCALES } from '@chalkline/domain/users';
import { createI18n, LANGUAGE_NAMES } from '../../src/i18n';
import { createFormatters, DATE_LOCALES } from '../../src/i18n/formatters';

function createTestFormatters(language) {
    const { t } = createI18n([language]);
    return createFormatters({ t, language, timeZone: 'Europe/Berlin', getNow: () => Date.parse('2027-01-08T10:00Z') });
}

test('the picker offers every locale', () => {
    expect(Object.keys(LANGUAGE_NAMES)).toEqual(LOCALES);
});

test('every locale has a date locale', () => {
    expect(Object.keys(DATE_LOCALES)).toEqual(LOCALES);
});

test("the app starts in the first of the phone's languages that it supports", () => {
    expect(createI18n(['uk', 'pl', 'de']).language).toBe('pl');
});

test("the app starts in English when it supports none of the phone's languages", () => {
    expect(createI18n(['uk']).language).toBe('en');
});

test.each([
    [1, '1 zdjęcie'],
    [3, '3 zdjęcia'],
    [12, '12 zdjęć'],
    [22, '22 zdjęcia'],
])('Polish chooses the plural form for a count of %i', (count, expectedText) => {
    expect(createI18n(['pl']).t('submissions.photoCount', { count })).toBe(expectedText);
});

test.each([
    ['pl', 'wt. 5 sty'],
    ['es', 'mar 5 ene'],
])('a date has the day and month names of %s', (language, expectedText) => {
    expect(createTestFormatters(language).formatRelativeDate('2027-01-05')).toBe(expectedText);
});

test.each(['pl', 'es'])('a number has a decimal comma in %s', (language) => {
    expect(createTestFormatters(language).formatNumber(12.5)).toBe('12,5');
});
