import pLimit from 'p-limit';
import { postActivation, postLogin, postLogout } from '../api/auth';
import { createClient } from '../api/client';
import { createHttp } from '../api/http';
import { getProfile } from '../api/profile';
import { createI18n } from '../i18n';
import { createTokenStorage } from '../storage/tokenStorage';
import { getProfileKey, listProfileUserIds } from '../stores/profileStore';
import { createSessionStore } from '../stores/sessionStore';
import { deleteSyncedData, openWorkspace } from './workspace';

const LANGUAGE_KEY = 'language';

/** The app without its screens: it signs in and out, and owns the workspace. The background task shares it. */
export function createRuntime(services) {
    const { keyValueStorage, clock, crashReporter } = services;
    const http = createHttp(services);
    const tokenStorage = createTokenStorage(services);
    const sessionStore = createSessionStore();
    const i18n = createI18n(services.device.languageCodes);
    const runExclusively = pLimit(1);

    async function enterWorkspace(initialTokens, profile) {
        const onSessionEnded = () => leaveWorkspace({ wasEndedByServer: true }).catch(crashReporter.reportError);
        const client = createClient({ http, tokenStorage, clock, initialTokens, onSessionEnded });
        const workspace = await openWorkspace(services, { client, profile, t: i18n.t });
        workspace.sync.start();
        sessionStore.setState({ status: 'signedIn', workspace, wasEndedByServer: false });
    }

    function leaveWorkspace({ wasEndedByServer }) {
        return runExclusively(async () => {
            const { workspace } = sessionStore.getState();
            if (workspace) {
                workspace.client.close();
                sessionStore.setState({ status: 'signedOut', workspace: null, wasEndedByServer });
                // Tokens that cannot be deleted are ignored once their profile is gone.
                await tokenStorage.deleteTokens().catch(crashReporter.reportError);
                await workspace.close();
                await deleteSyncedData(services, workspace.userId);
                await services.push.dismissAlerts();
            }
        });
    }

    async function completeInterruptedSignOuts() {
        for (const userId of await listProfileUserIds(keyValueStorage)) {
            await deleteSyncedData(services, userId);
        }
    }

    async function restoreSession() {
        await i18n.changeLanguage((await keyValueStorage.getItem(LANGUAGE_KEY)) ?? i18n.language);
        const tokens = await tokenStorage.loadTokens();
        // The iOS keychain outlives an uninstall, so tokens without a profile are ignored.
        const profile = tokens && JSON.parse(await keyValueStorage.getItem(getProfileKey(tokens.userId)));
        if (profile) {
            await enterWorkspace(tokens, profile);
        } else {
            await completeInterruptedSignOuts().catch(crashReporter.reportError);
            sessionStore.setState({ status: 'signedOut' });
        }
    }

    /** Opens the stored session. A failed read sets the status 'failed' and signs nobody out; call again to retry. */
    function start() {
        return runExclusively(async () => {
            if (['starting', 'failed'].includes(sessionStore.getState().status)) {
                await restoreSession().catch((error) => {
                    crashReporter.reportError(error);
                    sessionStore.setState({ status: 'failed' });
                });
            }
        });
    }

    async function openSession(requestTokens, credentials) {
        const tokens = await requestTokens(http, { ...credentials, deviceName: services.device.name });
        const profile = await getProfile(http, tokens.accessToken);
        await runExclusively(async () => {
            await keyValueStorage.setItem(getProfileKey(profile.user.id), JSON.stringify(profile));
            // The language follows its user to a new or shared phone.
            if (profile.user.locale) {
                await setLanguage(profile.user.locale);
            }
            await enterWorkspace(await tokenStorage.saveTokens(tokens), profile);
        });
    }

    async function signOut() {
        const refreshToken = sessionStore.getState().workspace.client.getRefreshToken();
        await leaveWorkspace({ wasEndedByServer: false });
        // Sign-out works offline. The tokens are deleted either way, and an unreachable server expires the session.
        await postLogout(http, refreshToken).catch(() => {});
    }

    async function runBackgroundSync() {
        await start();
        const sync = sessionStore.getState().workspace?.sync;
        await sync?.syncNow();
        await sync?.waitUntilIdle();
    }

    async function setLanguage(language) {
        await i18n.changeLanguage(language);
        await keyValueStorage.setItem(LANGUAGE_KEY, language);
    }

    services.backgroundTask.register(runBackgroundSync).catch(crashReporter.reportError);
    // A start that failed in the background, on a locked phone, is repeated when the user opens the app.
    services.appState.subscribe((isForeground) => {
        if (isForeground && sessionStore.getState().status === 'failed') {
            start();
        }
    });

    return {
        services,
        i18n,
        sessionStore,
        start,
        signIn: (credentials) => openSession(postLogin, credentials),
        activateAccount: (activation) => openSession(postActivation, activation),
        signOut,
        setLanguage,
    };
}
