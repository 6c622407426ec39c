export function ApprovalsTile() {
    return null;
}
