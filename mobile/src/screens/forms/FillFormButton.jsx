export function FillFormButton() {
    return null;
}
