export function UnreadChatBadge() {
    return null;
}
