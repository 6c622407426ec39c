import { Router } from 'express';

export function createUserImportRoutes() {
    return Router();
}
