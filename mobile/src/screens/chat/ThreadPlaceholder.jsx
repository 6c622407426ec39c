import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Shimmer, SkeletonBlock } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';

function ThreadSkeleton() {
    return (
        <View style={styles.skeleton}>
            <Shimmer>
                <SkeletonBlock width="72%" height={84} />
                <SkeletonBlock width="48%" height={56} />
                <View style={styles.ownBubble}>
                    <SkeletonBlock width="60%" height={56} />
                </View>
                <SkeletonBlock width="66%" height={84} />
            </Shimmer>
        </View>
    );
}

/** The loading, error and empty states of a thread. */
export function ThreadPlaceholder({ channel, query }) {
    const { t } = useTranslation();
    return (
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <QueryPlaceholder query={query} skeleton={<ThreadSkeleton />}>
                <EmptyState
                    icon="message-circle"
                    title={t('chat.empty.title')}
                    message={t('chat.empty.message', { name: channel.name })}
                />
            </QueryPlaceholder>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
    skeleton: { flexGrow: 1, justifyContent: 'flex-end' },
    ownBubble: { alignItems: 'flex-end' },
});
