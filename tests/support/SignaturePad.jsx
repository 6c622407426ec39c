import { useImperativeHandle, useState } from 'react';
import { Pressable } from 'react-native';
import sharp from 'sharp';

export function createSignaturePng() {
    return sharp({ create: { width: 60, height: 20, channels: 4, background: 'navy' } })
        .png()
        .toBuffer();
}

/** Pressing "Draw a stroke" stands in for signing. */
export function SignaturePad({ ref, onStrokeStart, onRead }) {
    const [hasStroke, setHasStroke] = useState(false);
    useImperativeHandle(ref, () => ({
        clear: () => setHasStroke(false),
        read: async () => onRead(hasStroke ? (await createSignaturePng()).toString('base64') : null),
    }));

    function drawStroke() {
        setHasStroke(true);
        onStrokeStart();
    }

    return <Pressable role="button" aria-label="Draw a stroke" onPress={drawStroke} />;
}
