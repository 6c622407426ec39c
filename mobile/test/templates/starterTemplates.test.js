import { buildStarterTemplate, STARTER_IDS } from '@chalkline/domain/starterTemplates';
import { templateCreateSchema } from '@chalkline/domain/templates';
import de from '../../src/i18n/locales/de/templates.json';
import en from '../../src/i18n/locales/en/templates.json';
import es from '../../src/i18n/locales/es/templates.json';
import pl from '../../src/i18n/locales/pl/templates.json';

describe.each(Object.entries({ en, de, pl, es }))('in the locale %s', (_locale, { starters }) => {
    test.each(STARTER_IDS)('the starter %s is a valid template', (starterId) => {
        const template = buildStarterTemplate(starterId, starters[starterId]);

        expect(templateCreateSchema.parse(template)).toEqual({ ...template, active: true });
    });
});
