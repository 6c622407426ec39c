import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createPlan } from '../../src/features/plans/service.js';
import { createJpeg, createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

// The route checks the rights first, so only rights that are lost during the rendering lead here.
test('keeps no bytes of a plan whose write is refused', async () => {
    const { worker, project } = await createSite(server);
    const session = await server.context.accessTokens.verifyToken(worker.accessToken);
    const filePath = path.join(server.mediaDirectory, 'plan.jpg');
    await writeFile(filePath, await createJpeg());

    const result = createPlan(server.context, session, { projectId: project.id, filePath, fields: { name: 'Roof' } });

    await expect(result).rejects.toMatchObject({ status: 403 });
    expect(await readdir(path.join(server.mediaDirectory, project.orgId))).toEqual([]);
});
