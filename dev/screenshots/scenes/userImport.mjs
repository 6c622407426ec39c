import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

const CREW_CSV = `Crew North
Name;Email;Username;Role;Personnel number
Sofia Marinescu;sofia@nordbau.example;;Site lead;01051
Jörg Baumgärtner;;joerg;;01052
Piotr Zieliński;piotr@nordbau;;;01053
Hanna Lindqvist-Oberhausen;hanna.lindqvist-oberhausen@nordbau.example;;Office admin;01054
Yusuf Demir;;yusuf;Polier;01055
Luca Romano;;luca;;01056
Ana Dumitru;;ana;;1027`;

async function chooseFile(app, buttonKey, buffer) {
    const chooserPromise = app.page.waitForEvent('filechooser');
    await app.pressControl(app.t(buttonKey));
    await (await chooserPromise).setFiles({ name: 'Crew North.csv', mimeType: 'text/csv', buffer });
}

// Other scenes list the demo users, so the import is answered from its preview and creates nobody.
async function interceptImport(page, { rows }) {
    const importedRows = rows.map((row) => (row.error ? row : { ...row, signInCode: `K${row.rowNumber}MW-7QXD-H3TN` }));
    await page.route('**/users/import', (route) =>
        route.fulfill({ json: { rows: importedRows }, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
}

defineScene('user import', async (app) => {
    await app.signIn(LOGINS.admin);
    await app.openPath('/user-import');
    await app.expectText(app.t('userImport.instructions.title'));
    await app.capture('user-import');

    await chooseFile(app, 'userImport.chooseFile', Buffer.from(CREW_CSV, 'latin1'));
    await app.expectText(app.t('errors.fields.unreadable_spreadsheet'));
    await app.capture('user-import-unreadable');

    await chooseFile(app, 'userImport.chooseFile', Buffer.from('Name,Username\nAna Dumitru,ana\nAna D.,ana\n,ben'));
    await app.expectText(app.t('userImport.preview.nobodyTitle'));
    await app.capture('user-import-nobody');

    const previewPromise = app.page.waitForResponse(/dryRun/);
    await chooseFile(app, 'userImport.otherFile', Buffer.from(CREW_CSV));
    await interceptImport(app.page, await (await previewPromise).json());
    await app.capture('user-import-preview');

    await app.pressControl(app.t('userImport.import', { count: 4 }));
    await app.expectText(app.t('userImport.codes.message'));
    await app.capture('user-import-codes');
    await app.pressControl(app.t('userImport.codes.shareAll'));
    await app.capture('user-import-share');
    await app.pressText(app.t('userImport.codes.asFile'));
    await app.pressControl(app.t('common.back'));
    await app.capture('user-import-leave');
});
