import { patchProfile } from '../api/profile';

const SETTING_NAME = 'unsentLocale';

export function saveUnsentLocale(records, locale) {
    return records.saveSetting(SETTING_NAME, locale);
}

/** Sends the language that the user last chose on this phone, unless the server has it already. */
export async function sendUnsentLocale({ client, records }) {
    const locale = await records.getSetting(SETTING_NAME);
    if (!locale) {
        return;
    }
    await patchProfile(client, { locale });
    // The user can choose again during the request.
    if ((await records.getSetting(SETTING_NAME)) === locale) {
        await records.saveSetting(SETTING_NAME, null);
    }
}
