import { Router } from 'express';

export function createDefectReportRoutes() {
    return Router();
}
