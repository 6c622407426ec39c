import { MAX_FILE_BYTES } from '@chalkline/domain/limits';
import { Router } from 'express';
import { receiveUpload } from '../../http/uploads.js';
import { authorizePlanUpload, createPlan } from './service.js';

export function createPlanRoutes(context) {
    const router = Router();

    router.post('/projects/:projectId/plans', async (request, response) => {
        const projectId = request.params.projectId.toLowerCase();
        await authorizePlanUpload(context, request.session, projectId);
        const plan = await receiveUpload(request, { maxBytes: MAX_FILE_BYTES }, (file) =>
            createPlan(context, request.session, { projectId, filePath: file.path, fields: request.body }),
        );
        response.status(201).json(plan);
    });

    return router;
}
