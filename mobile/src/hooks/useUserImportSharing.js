import { useTranslation } from 'react-i18next';
import { getCacheDirectory } from '../storage/mediaCache';
import { useAction } from './useAction';
import { useInvitationText } from './useInvitationText';
import { useServices } from './useRuntime';
import { useWorkspace } from './useWorkspace';

const INVITATION_SEPARATOR = `\n\n${'-'.repeat(30)}\n\n`;

/** Returns two actions whose `run(rows)` shares one invitation for each imported row. */
export function useUserImportSharing() {
    const { t } = useTranslation();
    const { files, sharing } = useServices();
    const { userId } = useWorkspace();
    const getInvitationText = useInvitationText();

    function buildInvitations(rows) {
        return rows.map(getInvitationText).join(INVITATION_SEPARATOR);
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
