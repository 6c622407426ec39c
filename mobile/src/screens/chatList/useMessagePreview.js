import { getLocalDate } from '@chalkline/domain/dates';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserLookup } from '../../hooks/useUsers';
import { useOrganization, useWorkspace } from '../../hooks/useWorkspace';
import { joinDetails } from '../../utils/text';
import { formatClipTime } from '../voice/clipTime';

const ATTACHMENT_ICONS = { photo: 'camera', document: 'file-text', voice: 'mic' };

function describeAttachment(t, { kind, name, durationS }) {
    if (kind === 'voice') {
        return t('chatList.voice', { duration: formatClipTime(durationS) });
    }
    return kind === 'photo' ? t('chatList.photo') : name;
}

/** Returns `{ text, icon, color, timeText }` for a channel's last `message`, which may be null. */
export function useMessagePreview(message) {
    const { t } = useTranslation();
    const { userId } = useWorkspace();
    const { timeZone } = useOrganization();
    const { getToday, formatTime, formatRelativeDate } = useFormatters();
    const getUser = useUserLookup();
    if (!message) {
        return { text: t('chatList.noMessages') };
    }

    const { senderId, sentAt, attachment, syncState } = message;
    const date = getLocalDate(sentAt, timeZone);
    const timeText = date === getToday() ? formatTime(sentAt) : formatRelativeDate(date);
    const content = message.text ? message.text.replace(/\s+/g, ' ') : describeAttachment(t, attachment);
    if (syncState) {
        const text = joinDetails([t(`sync.state.${syncState}`), content]);
        return syncState === 'failed'
            ? { text, timeText, icon: 'alert-circle', color: colors.danger }
            : { text, timeText, icon: 'clock' };
    }
    const [firstName] = getUser(senderId).displayName.split(' ');
    const sender = senderId === userId ? t('chatList.you') : firstName;
    return { text: `${sender}: ${content}`, timeText, icon: ATTACHMENT_ICONS[attachment?.kind] };
}
