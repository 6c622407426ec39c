import '../../src/services/intlPolyfills';
import { getInstant, getLocalDate, getLocalTime } from '@chalkline/domain/dates';
import { isTimeZone, LOCALES } from '@chalkline/domain/users';
import { createI18n } from '../../src/i18n';
import { createFormatters } from '../../src/i18n/formatters';

function createTestFormatters(language, timeZone = 'UTC') {
    const { t } = createI18n([language]);
    return createFormatters({ t, language, timeZone, getNow: () => Date.parse('2027-01-08T12:00:00Z') });
}

test.each(['DateTimeFormat', 'NumberFormat', 'PluralRules'])("replaces the engine's Intl.%s", (name) => {
    expect(Intl[name].polyfilled).toBe(true);
});

test.each(['NumberFormat', 'PluralRules'])('Intl.%s has data for every language of the app', (name) => {
    expect(Intl[name].supportedLocalesOf(LOCALES, { localeMatcher: 'lookup' })).toEqual(LOCALES);
});

test('knows every time zone that the server offers', () => {
    expect(Intl.supportedValuesOf('timeZone').filter((timeZone) => !isTimeZone(timeZone))).toEqual([]);
});

test('refuses an unknown time zone', () => {
    expect(isTimeZone('Europe/Atlantis')).toBe(false);
});

describe.each([
    ['UTC', '2027-01-03T23:30:00.000Z', '2027-01-03', '23:30'],
    ['Asia/Kolkata', '2027-01-03T18:30:00.000Z', '2027-01-04', '00:00'],
    ['Asia/Calcutta', '2027-01-03T18:29:00.000Z', '2027-01-03', '23:59'],
    ['Asia/Kathmandu', '2027-01-03T00:00:00.000Z', '2027-01-03', '05:45'],
    ['Pacific/Kiritimati', '2027-01-03T10:00:00.000Z', '2027-01-04', '00:00'],
    ['America/St_Johns', '2027-01-04T03:00:00.000Z', '2027-01-03', '23:30'],
    ['America/New_York', '2027-03-14T06:59:00.000Z', '2027-03-14', '01:59'],
    ['America/New_York', '2027-03-14T07:00:00.000Z', '2027-03-14', '03:00'],
    ['Europe/London', '2027-01-03T12:00:00.000Z', '2027-01-03', '12:00'],
    ['Europe/Berlin', '2027-03-28T00:59:00.000Z', '2027-03-28', '01:59'],
    ['Europe/Berlin', '2027-03-28T01:00:00.000Z', '2027-03-28', '03:00'],
    ['Europe/Berlin', '2027-10-31T00:59:00.000Z', '2027-10-31', '02:59'],
    ['Europe/Berlin', '2027-10-31T02:00:00.000Z', '2027-10-31', '03:00'],
    ['Europe/Berlin', '2045-07-01T10:00:00.000Z', '2045-07-01', '12:00'],
    ['Australia/Lord_Howe', '2027-10-02T15:30:00.000Z', '2027-10-03', '02:30'],
])('in %s, %s', (timeZone, instant, date, time) => {
    test(`is ${date} ${time}`, () => {
        expect([getLocalDate(instant, timeZone), getLocalTime(instant, timeZone)]).toEqual([date, time]);
    });

    test('is the instant of its local time', () => {
        expect(getInstant(date, time, timeZone)).toBe(instant);
    });
});

test('the clock goes back at the end of summer time', () => {
    expect(getLocalTime('2027-10-31T01:00:00Z', 'Europe/Berlin')).toBe('02:00');
});

test('a repeated time means its first occurrence', () => {
    expect(getInstant('2027-11-07', '01:30', 'America/New_York')).toBe('2027-11-07T05:30:00.000Z');
});

test('a skipped time moves forward', () => {
    expect(getLocalTime(getInstant('2027-03-28', '02:30', 'Europe/Berlin'), 'Europe/Berlin')).toBe('03:30');
});

test.each([
    ['en', 'UTC', 'Today 20:00'],
    ['en', 'Asia/Kolkata', 'Tomorrow 01:30'],
    ['de', 'America/St_Johns', 'Heute 16:30'],
])('formats an instant in "%s" for %s', (language, timeZone, expected) => {
    expect(createTestFormatters(language, timeZone).formatDateTime('2027-01-08T20:00:00Z')).toBe(expected);
});

test.each([
    ['en', '12,345.6'],
    ['de', '12.345,6'],
    ['es', '12.345,6'],
    ['pl', '12\u00a0345,6'],
])('formats a number in "%s"', (language, expected) => {
    expect(createTestFormatters(language).formatNumber(12_345.6)).toBe(expected);
});

test('selects the Polish plural forms', () => {
    const rules = new Intl.PluralRules('pl');

    expect([1, 2, 5, 12, 22].map((count) => rules.select(count))).toEqual(['one', 'few', 'many', 'many', 'few']);
});
