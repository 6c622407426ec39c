import { Router } from 'express';

export function createSubmissionReportRoutes() {
    return Router();
}
