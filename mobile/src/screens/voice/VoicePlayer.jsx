export function VoicePlayer() {
    return null;
}
