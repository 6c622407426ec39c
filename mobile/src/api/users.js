export function postUser(client, values) {
    return client.request({ method: 'POST', url: '/users', data: values });
}

export function patchUser(client, userId, changes) {
    return client.request({ method: 'PATCH', url: `/users/${userId}`, data: changes });
}

export async function postSignInCode(client, userId) {
    return (await client.request({ method: 'POST', url: `/users/${userId}/sign-in-code` })).signInCode;
}
