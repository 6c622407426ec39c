export function createFileViewerStandIn() {
    return {};
}
