export function UnreadChatTile() {
    return null;
}
