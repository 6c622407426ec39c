import { useRef } from 'react';

const END_TOLERANCE_PX = 24;

/**
 * Keeps a list that is at its end there while the keyboard or the composer shrinks it. FlashList's own autoscroll
 * loses the end when two resizes follow within a frame.
 */
export function useEndOnResize(listRef) {
    const positionRef = useRef({ offset: 0, contentHeight: 0, isAtEnd: false });

    function trackScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const previous = positionRef.current;
        const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
        // During a resize, a scroll to the end reports a distance from it.
        const isCatchingUp =
            previous.isAtEnd && contentOffset.y >= previous.offset && contentSize.height === previous.contentHeight;
        positionRef.current = {
            offset: contentOffset.y,
            contentHeight: contentSize.height,
            isAtEnd: isCatchingUp || distanceToEnd <= END_TOLERANCE_PX,
        };
    }

    function restoreEnd() {
        if (positionRef.current.isAtEnd) {
            listRef.current?.getNativeScrollRef().scrollToEnd({ animated: false });
        }
    }

    return { trackScroll, restoreEnd };
}
