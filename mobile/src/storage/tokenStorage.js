import { jwtDecode } from 'jwt-decode';

const TOKENS_KEY = 'tokens';
const REFRESH_MARGIN_S = 60;

export function createTokenStorage({ secureStorage, clock }) {
    return {
        async loadTokens() {
            return JSON.parse(await secureStorage.getItem(TOKENS_KEY));
        },

        /** `refreshAt` counts the token's lifetime on the device clock, so a wrong clock cannot cause a refresh loop. */
        async saveTokens({ accessToken, refreshToken }) {
            const { sub, iat, exp } = jwtDecode(accessToken);
            const refreshAt = clock.now() + (exp - iat - REFRESH_MARGIN_S) * 1000;
            const tokens = { userId: sub, accessToken, refreshToken, refreshAt };
            await secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
            return tokens;
        },

        deleteTokens: () => secureStorage.removeItem(TOKENS_KEY),
    };
}
