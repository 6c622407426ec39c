import { Router } from 'express';

export function createPlanRoutes() {
    return Router();
}
