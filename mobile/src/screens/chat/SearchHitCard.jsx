import { Fragment } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { fonts, spacing, tones } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/text';
import { buildExcerpt } from './searchExcerpt';

export function SearchHitCard({ message, sender, searchText, onPress }) {
    const { formatDateTime } = useFormatters();
    const excerpt = buildExcerpt(joinDetails([message.attachment?.name, message.text]), searchText);
    return (
        <Card onPress={onPress} style={styles.card}>
            <Avatar user={sender} size={40} />
            <View style={styles.fill}>
                <View style={styles.titleRow}>
                    <AppText variant="label" numberOfLines={1} style={styles.fill}>
                        {sender.displayName}
                    </AppText>
                    <AppText variant="caption" secondary>
                        {formatDateTime(message.sentAt)}
                    </AppText>
                </View>
                <AppText numberOfLines={3}>
                    {excerpt.map(({ word, isMatch }, index) => (
                        <Fragment key={index}>{isMatch ? <Text style={styles.match}>{word}</Text> : word} </Fragment>
                    ))}
                </AppText>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', padding: spacing.md },
    fill: { flex: 1 },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 2 },
    match: { fontFamily: fonts.semibold, backgroundColor: tones.amber.fill },
});
