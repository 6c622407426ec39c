import auth from './auth.json';
import common from './common.json';
import defectForm from './defectForm.json';
import defects from './defects.json';
import errors from './errors.json';
import home from './home.json';
import notifications from './notifications.json';
import photos from './photos.json';
import projects from './projects.json';
import sync from './sync.json';

export const en = {
    auth,
    common,
    defectForm,
    defects,
    errors,
    home,
    notifications,
    photos,
    projects,
    sync,
};
