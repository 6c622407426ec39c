import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/** `leading` replaces the icon tile and `trailing` the chevron. Children go under the subtitle. */
export function ListRow({ icon, tone, leading, title, subtitle, isPlaceholder, trailing, children, ...props }) {
    const Container = props.onPress ? Touchable : View;
    return (
        <Container style={styles.row} {...props}>
            {leading ?? (icon && <IconTile icon={icon} tone={isPlaceholder ? 'gray' : tone} />)}
            <View style={styles.text}>
                <AppText variant="rowTitle" secondary={isPlaceholder} numberOfLines={2}>
                    {title}
                </AppText>
                {Boolean(subtitle) && (
                    <AppText variant="caption" secondary>
                        {subtitle}
                    </AppText>
                )}
                {children}
            </View>
            {trailing ?? (props.onPress && <Icon name="chevron-right" />)}
        </Container>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
    text: { flex: 1 },
});
