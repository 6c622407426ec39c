import { LOCALES } from '@chalkline/domain/users';
import { createInstance } from 'i18next';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { pl } from './locales/pl';

export const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch', pl: 'Polski', es: 'Español' };

export function createI18n(preferredLanguageCodes) {
    const i18n = createInstance();
    i18n.init({
        lng: preferredLanguageCodes.find((code) => LOCALES.includes(code)) ?? 'en',
        fallbackLng: 'en',
        resources: {
            en: { translation: en },
            de: { translation: de },
            pl: { translation: pl },
            es: { translation: es },
        },
        interpolation: { escapeValue: false },
        initAsync: false,
    });
    return i18n;
}
