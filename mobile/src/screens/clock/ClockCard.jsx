export function ClockCard() {
    return null;
}
