export function SubmissionApprovalCard() {
    return null;
}
