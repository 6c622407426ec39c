import { toAnnotationPoint } from '@chalkline/domain/annotationStrokes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { fitContainer } from 'react-native-zoom-toolkit';
import { colors } from '../../../constants/theme';
import { AnnotationLayer } from '../AnnotationLayer';
import { Photo } from '../Photo';

/** Shows the whole photo and draws into a `useMarkup`. With the text tool, a tap calls `onPlaceText(point)`. */
export function MarkupCanvas({ photo, markup, tool, color, onPlaceText }) {
    const { t } = useTranslation();
    const [frame, setFrame] = useState(useWindowDimensions());
    const size = fitContainer(photo.width / photo.height, frame);

    const tapGesture = Gesture.Tap()
        .onStart((touch) => onPlaceText(toAnnotationPoint(touch, size)))
        .runOnJS(true);
    const panGesture = Gesture.Pan()
        .minDistance(0)
        .maxPointers(1)
        .onBegin((touch) => markup.startStroke({ type: tool, color, points: [toAnnotationPoint(touch, size)] }))
        .onUpdate((touch) => markup.extendStroke(toAnnotationPoint(touch, size)))
        .onFinalize(() => markup.endStroke())
        .runOnJS(true);
    const gesture = (tool === 'text' ? tapGesture : panGesture).enabled(!markup.isFull).withTestId('markup');

    return (
        <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
            <GestureDetector gesture={gesture}>
                <View accessible role="img" aria-label={t('photos.markup.canvas')} collapsable={false}>
                    <Photo
                        photo={{ ...photo, annotations: markup.annotations }}
                        variant="original"
                        style={[styles.photo, size]}
                    >
                        {markup.stroke && <AnnotationLayer annotations={[markup.stroke]} size={photo} />}
                    </Photo>
                </View>
            </GestureDetector>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    photo: { borderRadius: 0, backgroundColor: colors.darkCard, pointerEvents: 'none' },
});
