import { getIdentifier } from '@chalkline/domain/users';
import { useTranslation } from 'react-i18next';
import { useOrganization } from './useWorkspace';

/** Returns `getInvitationText({ user, signInCode })`. It uses the recipient's language, or else the sender's. */
export function useInvitationText() {
    const { t, i18n } = useTranslation();
    const organization = useOrganization();
    return ({ user, signInCode }) =>
        t('users.code.shareText', {
            lng: user.locale ?? i18n.language,
            name: user.displayName,
            organization: organization.name,
            identifier: getIdentifier(user),
            signInCode,
        });
}
