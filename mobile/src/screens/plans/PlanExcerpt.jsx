export function PlanExcerpt() {
    return null;
}
