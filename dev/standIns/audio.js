export function createAudioStandIn() {
    return {};
}
