export function PinRow() {
    return null;
}
