import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { clamp, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTransformationState } from 'react-native-zoom-toolkit';
import { getCenteringTransform, getRegion, MAX_SCALE } from './planGeometry';

const FOCUS_SCALE = 4;
const WHOLE_PLAN = { scale: 1, x: 0.5, y: 0.5 };

/** Drives the ResumableZoom that gets `zoomRef` and `onUpdate`. It starts zoomed in on `initialFocus`, if any. */
export function usePlanZoom(layout, initialFocus) {
    const zoomRef = useRef(null);
    const { onUpdate, state } = useTransformationState('common');
    const { scale, translateX, translateY, childSize, containerSize } = state;
    const [region, setRegion] = useState(WHOLE_PLAN);
    const [isMeasured, setIsMeasured] = useState(false);

    useAnimatedReaction(
        () => getRegion(layout, { scale: scale.get(), translateX: translateX.get(), translateY: translateY.get() }),
        (current, previous) => {
            if (current.scale !== previous?.scale || current.x !== previous.x || current.y !== previous.y) {
                scheduleOnRN(setRegion, current);
            }
        },
    );

    // ResumableZoom limits a transform to its measured sizes, which are 1 until its first layout.
    useAnimatedReaction(
        () => childSize.width.get() > 1 && containerSize.width.get() > 1,
        (hasSizes, hadSizes) => {
            if (hasSizes && !hadSizes) {
                scheduleOnRN(setIsMeasured, true);
            }
        },
    );

    const showInitialFocus = useEffectEvent(() => {
        if (initialFocus) {
            zoomRef.current.setTransformState(getCenteringTransform(layout, initialFocus, FOCUS_SCALE), false);
        }
    });
    useEffect(() => {
        if (isMeasured) {
            showInitialFocus();
        }
    }, [isMeasured]);

    /** Multiplies the scale by `factor`, and centers `position` or keeps the current center. */
    function zoomBy(factor, position) {
        const current = zoomRef.current.getState();
        const center = position ?? {
            x: 0.5 - current.translateX / (layout.planSize.width * current.scale),
            y: 0.5 - current.translateY / (layout.planSize.height * current.scale),
        };
        zoomRef.current.setTransformState(
            getCenteringTransform(layout, center, clamp(current.scale * factor, 1, MAX_SCALE)),
        );
    }

    return { zoomRef, onUpdate, scale, region, zoomBy };
}
