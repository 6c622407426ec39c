import { isAdmin } from './roles.js';

export function canDeleteMessage(user, message) {
    return message.senderId === user.id || isAdmin(user);
}
