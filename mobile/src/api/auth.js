import { z } from 'zod';
import { parseResponse } from './errors';

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

async function requestTokens(http, url, data) {
    return parseResponse(tokensSchema, await http.request({ method: 'POST', url, data }));
}

export function postLogin(http, credentials) {
    return requestTokens(http, '/auth/login', credentials);
}

export function postActivation(http, activation) {
    return requestTokens(http, '/auth/activate', activation);
}

export function postRefresh(http, refreshToken) {
    return requestTokens(http, '/auth/refresh', { refreshToken });
}

export function postLogout(http, refreshToken) {
    return http.request({ method: 'POST', url: '/auth/logout', data: { refreshToken } });
}
