export function ProjectAppointmentsSection() {
    return null;
}
