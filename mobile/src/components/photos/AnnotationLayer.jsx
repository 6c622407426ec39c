import { buildAnnotationShapes } from '@chalkline/domain/annotationShapes';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import { fonts } from '../../constants/theme';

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

function TextShape({ text, x, y, color, fontSize, outlineWidth, outlineColor }) {
    const textProps = { x, y, fontSize, fontFamily: fonts.semibold };
    return (
        <G>
            <Text {...textProps} stroke={outlineColor} strokeWidth={outlineWidth} strokeLinejoin="round">
                {text}
            </Text>
            <Text {...textProps} fill={color}>
                {text}
            </Text>
        </G>
    );
}

/** Draws markup over a photo of `size` that covers the parent view, cropped as that photo is. */
export function AnnotationLayer({ annotations, size: { width, height } }) {
    // The editor renders on every touch event, and a photo can hold 25,000 points.
    const shapes = useMemo(() => buildAnnotationShapes(annotations, { width, height }), [annotations, width, height]);
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="xMidYMid slice">
                {shapes.map((shape, index) =>
                    shape.type === 'text' ? <TextShape key={index} {...shape} /> : <PathShape key={index} {...shape} />,
                )}
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { pointerEvents: 'none' },
});
