import account from './account.json';
import auth from './auth.json';
import common from './common.json';
import defectForm from './defectForm.json';
import defects from './defects.json';
import deletion from './deletion.json';
import errors from './errors.json';
import exports from './exports.json';
import home from './home.json';
import notifications from './notifications.json';
import photos from './photos.json';
import plans from './plans.json';
import projects from './projects.json';
import sync from './sync.json';
import userImport from './userImport.json';
import users from './users.json';

export const de = {
    account,
    auth,
    common,
    defectForm,
    defects,
    deletion,
    errors,
    exports,
    home,
    notifications,
    photos,
    plans,
    projects,
    sync,
    userImport,
    users,
};
