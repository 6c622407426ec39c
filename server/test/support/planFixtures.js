export function uploadPlan(user, project, bytes, fields) {
    return user
        .request('post', `/projects/${project.id}/plans`)
        .field({ name: 'Ground floor', ...fields })
        .attach('file', bytes, 'plan');
}
