import { getLocalDate } from '@chalkline/domain/dates';
import { Router } from 'express';
import { z } from 'zod';
import { createImageReader } from '../../exports/images.js';
import { createLocalizer, loadCatalogs, localeSchema } from '../../exports/localizer.js';
import { sendPdf } from '../../exports/send.js';
import { parseParameters } from '../../http/parameters.js';
import { readAsActor } from '../auth/actor.js';
import { drawReport } from './pdf/report.js';
import { getSubmissionReport } from './service.js';

const catalogs = loadCatalogs(new URL('locales/', import.meta.url));
const querySchema = z.object({ id: z.string(), locale: localeSchema });

export function createSubmissionReportRoutes(context) {
    const router = Router();

    router.get('/exports/submission.pdf', async (request, response) => {
        const { id, locale } = parseParameters(querySchema, request.query);
        const report = await readAsActor(context, request.session, (transaction, actor) =>
            getSubmissionReport(transaction, actor, id),
        );
        const { submission, project, author, organization } = report;
        const options = {
            name: `${getLocalDate(submission.submittedAt, organization.timeZone)} ${submission.templateName}`,
            title: submission.templateName,
            subtitle: project?.name ?? author.displayName,
            author: organization.name,
            localizer: createLocalizer({ catalogs, locale, timeZone: organization.timeZone }),
            imageReader: createImageReader(context, organization.id),
        };
        await sendPdf(response, options, (pdf) => drawReport(pdf, report));
    });

    return router;
}
