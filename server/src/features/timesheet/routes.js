import { Router } from 'express';

export function createTimesheetRoutes() {
    return Router();
}
