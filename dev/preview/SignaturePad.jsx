import { colors } from '@chalkline/mobile/src/constants/theme';
import { useImperativeHandle, useState } from 'react';

const LINE_WIDTH = 3;
const PIXEL_RATIO = 3;

function buildPathData(strokes) {
    return strokes.map((points) => `M${points[0]} L${points.join(' ')}`).join(' ');
}

function getRange(coordinates) {
    return [Math.min(...coordinates) - LINE_WIDTH, Math.max(...coordinates) + LINE_WIDTH];
}

function renderPngBase64(strokes) {
    const [left, right] = getRange(strokes.flat().map(([x]) => x));
    const [top, bottom] = getRange(strokes.flat().map(([, y]) => y));
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: (right - left) * PIXEL_RATIO, height: (bottom - top) * PIXEL_RATIO });
    const context = canvas.getContext('2d');
    Object.assign(context, { strokeStyle: colors.text, lineWidth: LINE_WIDTH, lineCap: 'round', lineJoin: 'round' });
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    context.translate(-left, -top);
    context.stroke(new Path2D(buildPathData(strokes)));
    return canvas.toDataURL('image/png').split(',')[1];
}

function getPoint({ currentTarget, clientX, clientY }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    return [clientX - left, clientY - top];
}

/** Draws with the pointer, since react-native-signature-canvas needs a phone's WebView. */
export function SignaturePad({ ref, onStrokeStart, onRead }) {
    const [strokes, setStrokes] = useState([]);
    useImperativeHandle(ref, () => ({
        clear: () => setStrokes([]),
        read: () => onRead(strokes.length > 0 ? renderPngBase64(strokes) : null),
    }));

    function startStroke(event) {
        event.currentTarget.setPointerCapture(event.pointerId);
        setStrokes([...strokes, [getPoint(event)]]);
        onStrokeStart();
    }

    function extendStroke(event) {
        if (event.currentTarget.hasPointerCapture(event.pointerId)) {
            const point = getPoint(event);
            setStrokes((previous) => [...previous.slice(0, -1), [...previous.at(-1), point]]);
        }
    }

    return (
        <svg
            data-testid="signature-pad"
            onPointerDown={startStroke}
            onPointerMove={extendStroke}
            style={{ flex: 1, width: '100%', cursor: 'crosshair', touchAction: 'none', userSelect: 'none' }}
        >
            <path
                d={buildPathData(strokes)}
                fill="none"
                stroke={colors.text}
                strokeWidth={LINE_WIDTH}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </svg>
    );
}
