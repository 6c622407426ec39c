import { getIdentifier } from '@chalkline/domain/users';
import { useTranslation } from 'react-i18next';
import { getCacheDirectory } from '../storage/mediaCache';
import { useAction } from './useAction';
import { useServices } from './useRuntime';
import { useOrganization, useWorkspace } from './useWorkspace';

const INVITATION_SEPARATOR = `\n\n${'-'.repeat(30)}\n\n`;

/** Returns two actions whose `run(rows)` shares one invitation for each imported row. */
export function useUserImportSharing() {
    const { t } = useTranslation();
    const { files, sharing } = useServices();
    const { userId } = useWorkspace();
    const organization = useOrganization();

    function buildInvitations(rows) {
        const invitations = rows.map(({ user, signInCode }) =>
            t('users.code.shareText', {
                name: user.displayName,
                organization: organization.name,
                identifier: getIdentifier(user),
                signInCode,
            }),
        );
        return invitations.join(INVITATION_SEPARATOR);
    }

    const shareAsText = useAction((rows) => sharing.shareText(buildInvitations(rows)));

    const shareAsFile = useAction(async (rows) => {
        const path = `${getCacheDirectory(userId)}/sign-in-codes.txt`;
        // Without the BOM, some viewers garble umlauts.
        await files.writeFile(path, `\ufeff${buildInvitations(rows)}\n`, 'utf8');
        try {
            await sharing.shareFile({ path, name: t('userImport.codes.fileName'), mimeType: 'text/plain' });
        } finally {
            await files.deleteFile(path);
        }
    });

    return { shareAsText, shareAsFile };
}
