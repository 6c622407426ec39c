export function ExportDefectsButton() {
    return null;
}
