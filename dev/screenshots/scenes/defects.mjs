import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

defineScene('defect list and detail', async (app) => {
    await app.signIn(LOGINS.lead);
    await app.openProject('Hall 3', 'defects');
    await app.capture('defects');
    await app.pressText('Pipe opening not fire-stopped');
    await app.capture('defect-detail');
    await app.pressControl(app.t('defects.actions.open'));
    await app.pressControl(app.t('defects.comment.open.submit'));
    await app.capture('defect-reopen');
});
