import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../constants/theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'blue', size = 44, round }) {
    return (
        <View
            style={[
                styles.tile,
                round && styles.round,
                { width: size, height: size, backgroundColor: tones[tone].fill },
            ]}
        >
            <Icon name={icon} size={Math.round(size * 0.46)} color={tones[tone].text} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
    round: { borderRadius: radii.pill },
});
