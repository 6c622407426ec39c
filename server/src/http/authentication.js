/** Sets `request.session` to the `{ orgId, userId, sessionId }` of the bearer token. */
export function requireAccessToken(context) {
    return async (request, response, next) => {
        const accessToken = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
        request.session = await context.accessTokens.verifyToken(accessToken);
        next();
    };
}
