export function TimeScreen() {
    return null;
}
