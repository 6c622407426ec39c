export function getProfile(http, accessToken) {
    return http.request({ url: '/me', headers: { Authorization: `Bearer ${accessToken}` } });
}

export function patchProfile(client, changes) {
    return client.request({ method: 'PATCH', url: '/me', data: changes });
}
