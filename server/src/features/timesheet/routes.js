import { dateSchema } from '@chalkline/domain/validation';
import { Router } from 'express';
import { z } from 'zod';
import { createLocalizer, loadCatalogs, localeSchema } from '../../exports/localizer.js';
import { sendCsv, sendPdf } from '../../exports/send.js';
import { parseParameters } from '../../http/parameters.js';
import { readAsActor } from '../auth/actor.js';
import { buildCsvRows } from './cells.js';
import { drawTimesheet } from './pdf.js';
import { getTimesheet } from './service.js';

const catalogs = loadCatalogs(new URL('locales/', import.meta.url));

const querySchema = z
    .object({
        from: dateSchema,
        to: dateSchema,
        locale: localeSchema,
        userId: z.string().min(1).optional(),
        projectId: z.string().min(1).optional(),
    })
    .refine(({ from, to }) => from <= to, { path: ['to'], error: 'must not be before "from"' });

async function loadTimesheet(context, request) {
    const { locale, from, to, ...filter } = parseParameters(querySchema, request.query);
    const timesheet = await readAsActor(context, request.session, (transaction, actor) =>
        getTimesheet(transaction, actor, { ...filter, period: { from, to } }),
    );
    const localizer = createLocalizer({ catalogs, locale, timeZone: timesheet.organization.timeZone });
    return { timesheet, localizer, name: `${localizer.t('title')} ${from} ${to}` };
}

export function createTimesheetRoutes(context) {
    const router = Router();

    router.get('/exports/timesheet.pdf', async (request, response) => {
        const { timesheet, localizer, name } = await loadTimesheet(context, request);
        const { from, to } = timesheet.period;
        const options = {
            name,
            localizer,
            title: localizer.t('title'),
            subtitle: `${localizer.formatDate(from)} – ${localizer.formatDate(to)}`,
            author: timesheet.organization.name,
        };
        await sendPdf(response, options, (pdf) => drawTimesheet(pdf, timesheet));
    });

    router.get('/exports/timesheet.csv', async (request, response) => {
        const { timesheet, localizer, name } = await loadTimesheet(context, request);
        sendCsv(response, { name, localizer, rows: buildCsvRows(timesheet, localizer) });
    });

    return router;
}
