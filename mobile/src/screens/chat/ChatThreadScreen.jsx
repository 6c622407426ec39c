import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { DraftGate } from '../../components/form/DraftGate';
import { RecordGate } from '../../components/RecordGate';
import { Screen } from '../../components/Screen';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useChannel } from '../../hooks/useChannels';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useMessages } from '../../hooks/useMessages';
import { Composer } from './Composer';
import { MessageActions } from './MessageActions';
import { MessageList } from './MessageList';
import { ThreadHeader } from './ThreadHeader';
import { ThreadPlaceholder } from './ThreadPlaceholder';
import { useOpenChannel } from './useOpenChannel';

function ChatThread({ channel, draft, hitId }) {
    const navigation = useNavigation();
    const bottomInset = useBottomInset();
    const handleError = useErrorHandler();
    const query = useMessages(channel.id);
    const listRef = useRef(null);
    const [selection, setSelection] = useState(null);
    useOpenChannel(channel.id);

    function jumpToLatest() {
        query
            .loadLatest()
            .then(() => listRef.current?.scrollToEnd({ animated: false }))
            .catch(handleError);
    }

    const jumpToHit = useEffectEvent(() => {
        query.loadHit(hitId).catch(handleError);
        navigation.setParams({ messageId: undefined });
    });

    useEffect(() => {
        if (hitId) {
            jumpToHit();
        }
    }, [hitId]);

    return (
        <Screen>
            <ThreadHeader channel={channel} />
            <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.fill}>
                <View style={styles.fill}>
                    {query.data?.messages.length > 0 ? (
                        <MessageList
                            key={query.data.anchor.key}
                            listRef={listRef}
                            channel={channel}
                            query={query}
                            onSelect={setSelection}
                            onJumpToLatest={jumpToLatest}
                        />
                    ) : (
                        <ThreadPlaceholder channel={channel} query={query} />
                    )}
                    <MessageActions selection={selection} onSelect={setSelection} />
                </View>
                <Composer channel={channel} draft={draft} onSent={jumpToLatest} />
            </KeyboardAvoidingView>
        </Screen>
    );
}

/** Besides `channelId`, the route takes an optional `messageId` to jump to. */
export function ChatThreadScreen({ route }) {
    const { t } = useTranslation();
    const { channelId, messageId } = route.params;
    return (
        <RecordGate query={useChannel(channelId)} title={t('common.tabs.Chat')}>
            {(channel) => (
                <DraftGate key={channel.id} name={`message/${channel.id}`} title={channel.name}>
                    {(draft) => <ChatThread channel={channel} draft={draft} hitId={messageId} />}
                </DraftGate>
            )}
        </RecordGate>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
