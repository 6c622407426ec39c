import { NotFoundError } from '@chalkline/domain/errors';
import { MAX_JSON_BYTES } from '@chalkline/domain/limits';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { createAuthRoutes } from './features/auth/routes.js';
import { createDefectReportRoutes } from './features/defectReport/routes.js';
import { createDeletionRoutes } from './features/deletion/routes.js';
import { createFileRoutes } from './features/files/routes.js';
import { createOrganizationRoutes } from './features/organizations/routes.js';
import { createOutboxRoutes } from './features/outbox/routes.js';
import { createPlanRoutes } from './features/plans/routes.js';
import { createProfileRoutes } from './features/profile/routes.js';
import { createRecordRoutes } from './features/records/routes.js';
import { createSubmissionReportRoutes } from './features/submissionReport/routes.js';
import { createSyncRoutes } from './features/sync/routes.js';
import { createTimesheetRoutes } from './features/timesheet/routes.js';
import { createUserImportRoutes } from './features/userImport/routes.js';
import { createUserRoutes } from './features/users/routes.js';
import { requireAccessToken } from './http/authentication.js';
import { createErrorHandler } from './http/errorHandler.js';
import { logRequests } from './http/requestLog.js';
import { requireSecureTransport } from './http/transport.js';

function forbidCaching(request, response, next) {
    response.set('Cache-Control', 'no-store');
    next();
}

export function createApp(context, transport) {
    const app = express();
    app.set('trust proxy', transport.isTrustedProxy);
    app.set('etag', false);
    app.use(logRequests(context.logger), helmet(), forbidCaching, requireSecureTransport(transport));
    app.use(compression({ threshold: '4kb' }), express.json({ limit: MAX_JSON_BYTES }));

    app.get('/health', async (request, response) => {
        await context.pool.query('SELECT 1');
        response.json({ status: 'ok' });
    });
    app.use(createAuthRoutes(context));

    app.use(requireAccessToken(context));
    app.use(createSyncRoutes(context));
    app.use(createOutboxRoutes(context));
    app.use(createFileRoutes(context));
    app.use(createProfileRoutes(context));
    app.use(createUserRoutes(context));
    app.use(createOrganizationRoutes(context));
    app.use(createUserImportRoutes(context));
    app.use(createDeletionRoutes(context));
    app.use(createPlanRoutes(context));
    app.use(createDefectReportRoutes(context));
    app.use(createTimesheetRoutes(context));
    app.use(createSubmissionReportRoutes(context));
    app.use(createRecordRoutes(context));

    app.use(() => {
        throw new NotFoundError();
    });
    app.use(createErrorHandler(context.logger));
    return app;
}
