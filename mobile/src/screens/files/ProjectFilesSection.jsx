export function ProjectFilesSection() {
    return null;
}
