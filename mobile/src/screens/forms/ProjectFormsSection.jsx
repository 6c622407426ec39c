export function ProjectFormsSection() {
    return null;
}
