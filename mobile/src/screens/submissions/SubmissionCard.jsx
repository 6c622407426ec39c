export function SubmissionCard() {
    return null;
}
