import account from './account.json';
import appointments from './appointments.json';
import approvals from './approvals.json';
import auth from './auth.json';
import chat from './chat.json';
import chatList from './chatList.json';
import clock from './clock.json';
import common from './common.json';
import defectForm from './defectForm.json';
import defects from './defects.json';
import deletion from './deletion.json';
import errors from './errors.json';
import exports from './exports.json';
import files from './files.json';
import forms from './forms.json';
import home from './home.json';
import notifications from './notifications.json';
import photos from './photos.json';
import plans from './plans.json';
import projects from './projects.json';
import submissions from './submissions.json';
import sync from './sync.json';
import team from './team.json';
import templates from './templates.json';
import time from './time.json';
import timeRequests from './timeRequests.json';
import userImport from './userImport.json';
import users from './users.json';
import voice from './voice.json';

export const pl = {
    account,
    appointments,
    approvals,
    auth,
    chat,
    chatList,
    clock,
    common,
    defectForm,
    defects,
    deletion,
    errors,
    exports,
    files,
    forms,
    home,
    notifications,
    photos,
    plans,
    projects,
    submissions,
    sync,
    team,
    templates,
    time,
    timeRequests,
    userImport,
    users,
    voice,
};
