export function getProfile(http, accessToken) {
    return http.request({ url: '/me', headers: { Authorization: `Bearer ${accessToken}` } });
}

export function patchProfile(client, changes) {
    return client.request({ method: 'PATCH', url: '/me', data: changes });
}

export function postPassword(client, passwords) {
    return client.request({ method: 'POST', url: '/me/password', data: passwords });
}

export async function getSessions(client) {
    return (await client.request({ url: '/me/sessions' })).items;
}

export function deleteSession(client, sessionId) {
    return client.request({ method: 'DELETE', url: `/me/sessions/${sessionId}` });
}
