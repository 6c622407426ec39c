import { postRefresh } from './auth';

/**
 * The API client of one signed-in session. It never holds another user's tokens, so a request that outlives
 * sign-out cannot be sent in the next user's name.
 */
export function createClient({ http, tokenStorage, clock, initialTokens, onSessionEnded }) {
    const abortController = new AbortController();
    let tokens = initialTokens;
    let pendingRefresh = null;

    async function replaceTokens(newTokens) {
        if (!abortController.signal.aborted) {
            tokens = await tokenStorage.saveTokens(newTokens);
        }
    }

    async function refreshTokens() {
        const { refreshToken } = tokens;
        try {
            await replaceTokens(await postRefresh(http, refreshToken));
        } catch (error) {
            if (
                error.code === 'session_ended' &&
                refreshToken === tokens.refreshToken &&
                !abortController.signal.aborted
            ) {
                onSessionEnded();
            }
            throw error;
        } finally {
            pendingRefresh = null;
        }
    }

    /** Refreshes first when the token is about to expire or equals `rejectedToken`. Callers share one refresh. */
    async function getAccessToken(rejectedToken) {
        if (tokens.accessToken === rejectedToken || clock.now() >= tokens.refreshAt) {
            pendingRefresh ??= refreshTokens();
            await pendingRefresh;
        }
        return tokens.accessToken;
    }

    /** Calls `send(headers)`, and once more with a refreshed token after a 401. */
    async function sendAuthorized(send) {
        const accessToken = await getAccessToken();
        try {
            return await send({ Authorization: `Bearer ${accessToken}` });
        } catch (error) {
            if (error.code !== 'invalid_token' && error.code !== 'session_ended') {
                throw error;
            }
            return send({ Authorization: `Bearer ${await getAccessToken(accessToken)}` });
        }
    }

    return {
        signal: abortController.signal,
        getAccessToken,
        getRefreshToken: () => tokens.refreshToken,
        replaceTokens,
        sendAuthorized,
        request: (config) =>
            sendAuthorized((headers) => http.request({ ...config, headers, signal: abortController.signal })),
        close: () => abortController.abort(),
    };
}
