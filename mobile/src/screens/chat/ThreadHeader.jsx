import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useChannelWrites } from '../../hooks/useChannels';
import { useSyncState } from '../../hooks/useWorkspace';
import { playTapHaptic } from '../../utils/feedback';
import { joinDetails } from '../../utils/text';

export function ThreadHeader({ channel }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { setMuted } = useChannelWrites();
    const isOffline = useSyncState(({ isOnline, lastError }) => !isOnline || lastError?.code === 'network');

    const toggleMuted = useAction(async () => {
        playTapHaptic();
        await setMuted(channel, !channel.muted);
    });

    const actions = (
        <>
            <IconButton
                icon="search"
                label={t('chat.search.title')}
                onPress={() => navigation.navigate('ChatSearch', { channelId: channel.id })}
            />
            <IconButton
                icon={channel.muted ? 'bell-off' : 'bell'}
                label={channel.muted ? t('chat.unmute') : t('chat.mute')}
                onPress={toggleMuted.run}
            />
        </>
    );
    const details = [t('chat.memberCount', { count: channel.memberIds.length }), channel.muted && t('chat.muted')];

    return (
        <>
            <Header title={channel.name} subtitle={joinDetails(details)} actions={actions} />
            {isOffline && (
                <View style={styles.banner}>
                    <Banner tone="amber" icon="wifi-off" message={t('chat.offline')} />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    banner: { paddingTop: spacing.md, paddingBottom: spacing.xs, paddingHorizontal: spacing.gutter },
});
