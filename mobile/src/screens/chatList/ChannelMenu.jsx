import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../components/MenuSheet';
import { useChannelWrites } from '../../hooks/useChannels';
import { useErrorHandler } from '../../hooks/useErrorHandler';

export function ChannelMenu({ channel, onClose }) {
    const { t } = useTranslation();
    const { markAllRead, setMuted } = useChannelWrites();
    const handleError = useErrorHandler();
    const options = [
        channel.unreadCount > 0 && {
            icon: 'check',
            title: t('chatList.markRead'),
            onPress: () => markAllRead(channel).catch(handleError),
        },
        {
            icon: channel.muted ? 'bell' : 'bell-off',
            title: channel.muted ? t('chatList.unmute') : t('chatList.mute'),
            onPress: () => setMuted(channel, !channel.muted).catch(handleError),
        },
    ];
    return <MenuSheet title={channel.name} options={options} onClose={onClose} />;
}
