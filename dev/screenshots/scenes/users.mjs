import { DELETED_USER_NAME } from '@chalkline/domain/deletion';
import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

// Account states that the demo company does not have. They are applied to the sync response only.
const USER_OVERRIDES = {
    ana: { hasPassword: false },
    emre: { active: false },
    finn: { displayName: DELETED_USER_NAME, username: null, personnelNumber: null, active: false },
};

async function overrideSyncedUsers(route) {
    const response = await route.fetch();
    const json = await response.json();
    json.changes.users = json.changes.users.map((user) => ({ ...user, ...USER_OVERRIDES[user.username] }));
    await route.fulfill({ response, json });
}

function stubUserCreation(route) {
    return route.fulfill({ status: 201, json: { user: route.request().postDataJSON(), signInCode: 'K7QM-2XHD-9WRT' } });
}

async function openUserList(app, login = LOGINS.admin) {
    await app.signIn(login);
    await app.pressControl(app.t('common.tabs.More'), 'tab');
    await app.pressText(app.t('account.more.usersHint'));
}

defineScene('user list and account states', async (app) => {
    await app.page.route('**/sync*', overrideSyncedUsers);
    await openUserList(app);
    await app.capture('users-list');
    await app.page.unrouteAll({ behavior: 'wait' });
    await app.pressControl(app.t('users.filters.disabled'));
    await app.pressText(app.t('users.deletedName'));
    await app.capture('users-detail-anonymized');
    await app.pressControl(app.t('common.back'));
    await app.setOffline(true);
    await app.pressText('Emre Yıldız');
    await app.capture('users-detail-disabled-offline');
    await app.pressControl(app.t('common.back'));
    await app.fillField(app.t('users.search'), 'Zimmermann');
    await app.capture('users-no-results-offline');
});

defineScene('user detail', async (app) => {
    await openUserList(app);
    await app.fillField(app.t('users.search'), 'Lena');
    await app.pressText(LOGINS.lead.identifier);
    await app.capture('users-detail');
    await app.pressText(app.t('users.changeRole.action'));
    await app.capture('users-role');
    await app.pressText(app.t('users.roleDescriptions.worker'));
    await app.capture('users-role-confirm');
    await app.pressControl(app.t('common.cancel'));
    await app.pressText(app.t('users.disable.action'));
    await app.capture('users-disable');
    await app.pressControl(app.t('common.cancel'));
    await app.pressControl(app.t('users.projects.add'));
    await app.capture('users-add-to-project');
    await app.pressControl(app.t('common.close'));
    await app.pressControl(app.t('users.edit.action'));
    await app.capture('users-edit');
});

defineScene('first user of a new company', async (app) => {
    await app.page.route(`${process.env.TEST_SERVER_URL}/users`, stubUserCreation);
    await openUserList(app, LOGINS.emptyAdmin);
    await app.capture('users-empty');
    await app.pressText(LOGINS.emptyAdmin.identifier);
    await app.capture('users-detail-last-admin');
    await app.pressControl(app.t('common.back'));
    await app.pressControl(app.t('users.new.title'));
    await app.pressControl(app.t('users.new.submit'));
    await app.capture('users-new-invalid');
    await app.fillField(app.t('users.fields.displayName'), 'Piotr Nowak');
    await app.capture('users-new');
    await app.pressControl(app.t('users.form.useSuggestion', { username: 'piotr.nowak' }));
    await app.pressControl(app.t('users.new.submit'));
    await app.expectText(app.t('users.code.share'));
    await app.capture('users-code');
});

defineScene('user list as a worker', async (app) => {
    await app.signIn(LOGINS.worker);
    await app.openPath('/users');
    await app.expectText(app.t('common.notFound.title'));
    await app.capture('users-not-found');
});
