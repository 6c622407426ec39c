import { DEFECT_PRIORITIES, DEFECT_STATUSES } from '@chalkline/domain/defects';
import { idSchema } from '@chalkline/domain/validation';
import { Router } from 'express';
import { z } from 'zod';
import { createImageReader } from '../../exports/images.js';
import { createLocalizer, loadCatalogs, localeSchema } from '../../exports/localizer.js';
import { sendCsv, sendPdf } from '../../exports/send.js';
import { parseParameters } from '../../http/parameters.js';
import { readAsActor } from '../auth/actor.js';
import { buildCsvRows } from './csvRows.js';
import { drawReport } from './pdf/report.js';
import { getDefectReport } from './service.js';

const catalogs = loadCatalogs(new URL('locales/', import.meta.url));

/** A query parameter arrives as a string when it occurs once, and as an array when it repeats. */
function createRepeatableSchema(valueSchema) {
    return z.preprocess((value) => [value].flat(), z.array(valueSchema)).default([]);
}

const querySchema = z
    .object({
        projectId: z.string(),
        locale: localeSchema,
        status: createRepeatableSchema(z.enum(DEFECT_STATUSES)),
        priority: createRepeatableSchema(z.enum(DEFECT_PRIORITIES)),
        responsibleId: createRepeatableSchema(idSchema),
        trade: createRepeatableSchema(z.string()),
        overdue: z.stringbool().default(false),
        search: z.string().trim().default(''),
    })
    .transform((query) => ({
        projectId: query.projectId,
        locale: query.locale,
        filter: {
            searchText: query.search,
            statuses: query.status,
            priorities: query.priority,
            responsibleIds: query.responsibleId,
            trades: query.trade,
            isOverdue: query.overdue,
        },
    }));

async function loadReport(context, request) {
    const { locale, ...selection } = parseParameters(querySchema, request.query);
    const report = await readAsActor(context, request.session, (transaction, actor) =>
        getDefectReport(transaction, actor, selection),
    );
    return { report, localizer: createLocalizer({ catalogs, locale, timeZone: report.organization.timeZone }) };
}

export function createDefectReportRoutes(context) {
    const router = Router();

    router.get('/exports/defects.pdf', async (request, response) => {
        const { report, localizer } = await loadReport(context, request);
        const title = localizer.t('title');
        const options = {
            name: `${title} ${report.project.name}`,
            title,
            subtitle: report.project.name,
            author: report.organization.name,
            localizer,
            imageReader: createImageReader(context, report.organization.id),
        };
        await sendPdf(response, options, (pdf) => drawReport(pdf, report));
    });

    router.get('/exports/defects.csv', async (request, response) => {
        const { report, localizer } = await loadReport(context, request);
        sendCsv(response, {
            name: `${localizer.t('listTitle')} ${report.project.name}`,
            localizer,
            rows: buildCsvRows(report.defects, localizer),
        });
    });

    return router;
}
