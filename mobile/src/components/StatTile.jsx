import { StyleSheet, View } from 'react-native';
import { colors, fonts, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

/** A count that opens its list. `count` is undefined while it loads. */
export function StatTile({ icon, tone, label, count = '–', onPress }) {
    return (
        <Card aria-label={`${label}: ${count}`} onPress={onPress} style={styles.tile}>
            <IconTile icon={icon} tone={tone} size={40} />
            <View style={styles.text}>
                <AppText variant="heading" color={colors.primary} style={styles.count}>
                    {count}
                </AppText>
                <AppText variant="caption" secondary>
                    {label}
                </AppText>
            </View>
        </Card>
    );
}

/** Two StatTiles to a row. An odd last tile fills its row. */
export function StatTileGrid({ children }) {
    return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
        flexGrow: 1,
        flexBasis: '40%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: spacing.md,
        paddingVertical: 10,
    },
    text: { flex: 1 },
    count: { fontFamily: fonts.bold },
});
