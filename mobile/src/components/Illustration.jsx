import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import { colors, tones } from '../constants/theme';
import { Icon } from './Icon';

function SiteDrawing() {
    return (
        <>
            <Path d="M124 148V54h14v94M124 62l14 11-14 11 14 11-14 11 14 11-14 11 14 11M60 46l71-20 36 20M124 46l7-20 7 20M68 55v19M162 55v11" />
            <Rect x={46} y={46} width={126} height={9} fill={colors.card} />
            <Rect x={50} y={74} width={36} height={11} rx={1} fill={colors.accent} stroke={tones.orange.text} />
            <Rect x={33} y={108} width={62} height={40} fill={colors.card} />
            <Path d="M54 110v36M74 110v36M35 128h58" opacity={0.4} />
        </>
    );
}

function SignDrawing() {
    return (
        <>
            <Path d="M72 112l-8 36M118 112l8 36M68 132h54" />
            <Rect x={50} y={36} width={90} height={76} rx={12} fill={colors.card} />
            <Path d="M144 148l9-30h6l9 30z" fill={colors.accent} stroke={tones.orange.text} />
            <Path d="M151 133h10" stroke={colors.card} />
            <Path d="M22 148v-10h30v10M37 138v10M29 138v-10h16v10" opacity={0.5} />
        </>
    );
}

/** A building site, or with `icon` a site sign that bears it. */
export function Illustration({ icon }) {
    return (
        <View aria-hidden>
            <Svg width={190} height={170} viewBox="0 0 190 170">
                <Circle cx={95} cy={85} r={84} fill={colors.action} opacity={0.11} />
                <G fill="none" stroke={colors.action} strokeWidth={2.6} strokeLinecap="round" strokeLinejoin="round">
                    {icon ? <SignDrawing /> : <SiteDrawing />}
                    <Path d="M9 148h172" />
                </G>
            </Svg>
            {icon && <Icon name={icon} size={38} color={colors.action} style={styles.icon} />}
        </View>
    );
}

const styles = StyleSheet.create({
    icon: { position: 'absolute', top: 55, left: 76 },
});
