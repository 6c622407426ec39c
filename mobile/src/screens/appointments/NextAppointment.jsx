export function NextAppointment() {
    return null;
}
