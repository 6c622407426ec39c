import { buildAnnotationShapes } from '@chalkline/domain/annotationShapes';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import { colors, fonts } from '../../constants/theme';

// As a fraction of the font size. The outline keeps text readable on any surface.
const TEXT_OUTLINE_WIDTH = 0.16;

function PathShape({ path, color, strokeWidth }) {
    return (
        <Path
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
        />
    );
}

function TextShape({ text, x, y, color, fontSize }) {
    const textProps = { x, y, fontSize, fontFamily: fonts.semibold };
    return (
        <G>
            <Text
                {...textProps}
                stroke={colors.scrim}
                strokeWidth={TEXT_OUTLINE_WIDTH * fontSize}
                strokeLinejoin="round"
            >
                {text}
            </Text>
            <Text {...textProps} fill={color}>
                {text}
            </Text>
        </G>
    );
}

/** Draws markup over a photo of `size` that covers the parent view, cropped as that photo is. */
export function AnnotationLayer({ annotations, size }) {
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
            <Svg
                width="100%"
                height="100%"
                viewBox={`0 0 ${size.width} ${size.height}`}
                preserveAspectRatio="xMidYMid slice"
            >
                {buildAnnotationShapes(annotations, size).map((shape, index) =>
                    shape.type === 'text' ? <TextShape key={index} {...shape} /> : <PathShape key={index} {...shape} />,
                )}
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { pointerEvents: 'none' },
});
