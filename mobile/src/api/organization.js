export function patchOrganization(client, changes) {
    return client.request({ method: 'PATCH', url: '/organization', data: changes });
}

export async function getTimeZones(client) {
    return (await client.request({ url: '/time-zones' })).items;
}
