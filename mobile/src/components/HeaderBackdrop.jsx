import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { Gradient } from './Gradient';

export function HeaderBackdrop({ children }) {
    return (
        <Gradient style={[StyleSheet.absoluteFill, styles.backdrop]}>
            <View style={[styles.circle, styles.largeCircle]} />
            <View style={[styles.circle, styles.smallCircle]} />
            {children}
        </Gradient>
    );
}

const styles = StyleSheet.create({
    backdrop: { borderBottomLeftRadius: radii.header, borderBottomRightRadius: radii.header, overflow: 'hidden' },
    circle: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.onDarkDecoration },
    largeCircle: { top: -56, right: -46, width: 170, height: 170 },
    smallCircle: { top: 78, left: -44, width: 110, height: 110 },
});
