import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

/** A lead Card that states the condition of its screen. Children go under the message. */
export function SummaryCard({ icon, tone, title, message, children }) {
    return (
        <Card lead>
            <View style={styles.summary}>
                <IconTile icon={icon} tone={tone} size={64} round />
                <AppText variant="heading" role="heading" centered style={styles.title}>
                    {title}
                </AppText>
                <AppText secondary centered>
                    {message}
                </AppText>
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: { alignItems: 'center', paddingTop: spacing.xs },
    title: { marginTop: 10 },
});
