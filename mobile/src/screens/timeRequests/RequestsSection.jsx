export function RequestsSection() {
    return null;
}
