import { cancelAppointment, createAppointment, updateAppointment } from './appointments.mjs';
import { createMessage, deleteMessage, updateChannelState } from './chat.mjs';
import { createDefect, createDefectComment, updateDefect } from './defects.mjs';
import { createFileItem, deleteFileItem, updateFileItem } from './fileItems.mjs';
import { createSubmission, createTemplate, reviewSubmission, updateTemplate } from './forms.mjs';
import { updateNotification } from './notifications.mjs';
import { deletePlan, updatePlan } from './plans.mjs';
import { createProject, updateProject } from './projects.mjs';
import {
    createTimeEntry,
    createTimeRequest,
    reviewTimeRequest,
    updateTimeEntry,
    withdrawTimeRequest,
} from './time.mjs';
import { updateUser } from './users.mjs';

/** Each operation is `(store, actor, write, context)`. A missing one answers 403. */
export const OPERATIONS_BY_COLLECTION = {
    users: { update: updateUser },
    projects: { create: createProject, update: updateProject },
    plans: { update: updatePlan, delete: deletePlan },
    defects: { create: createDefect, update: updateDefect },
    fileItems: { create: createFileItem, update: updateFileItem, delete: deleteFileItem },
    defectEvents: { create: createDefectComment },
    appointments: { create: createAppointment, update: updateAppointment, delete: cancelAppointment },
    timeEntries: { create: createTimeEntry, update: updateTimeEntry },
    timeRequests: { create: createTimeRequest, update: reviewTimeRequest, delete: withdrawTimeRequest },
    templates: { create: createTemplate, update: updateTemplate },
    submissions: { create: createSubmission, update: reviewSubmission },
    channels: {},
    channelStates: { update: updateChannelState },
    messages: { create: createMessage, delete: deleteMessage },
    notifications: { update: updateNotification },
};

export const COLLECTION_NAMES = Object.keys(OPERATIONS_BY_COLLECTION);
