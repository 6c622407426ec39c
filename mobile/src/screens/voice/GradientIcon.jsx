import { StyleSheet } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { colors, radii, TOUCH_TARGET } from '../../constants/theme';

export function GradientIcon({ icon, size = TOUCH_TARGET }) {
    return (
        <Gradient style={[styles.circle, { width: size, height: size }]}>
            <Icon
                name={icon}
                size={Math.round(size * 0.46)}
                color={colors.onDark}
                style={icon === 'send' && styles.sendIcon}
            />
        </Gradient>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
    sendIcon: { marginTop: 2, marginRight: 2 },
});
