import { Router } from 'express';

export function createDeletionRoutes() {
    return Router();
}
