import { Router } from 'express';

export function createOrganizationRoutes() {
    return Router();
}
