import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import { colors } from '../constants/theme';

// The app draws its own frame and buttons around the library's page.
const PAGE_CSS = `
    .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: none; box-shadow: none; }
    .m-signature-pad--footer, img { display: none; }`;

/**
 * Fills its parent. `ref` has `clear()`, and `read()`, which answers through `onRead(pngBase64)`: the strokes without
 * the margin around them, or null for an empty pad. The library inlines its page, so it needs no connection.
 */
export function SignaturePad({ ref, onStrokeStart, onRead, onError }) {
    const canvasRef = useRef(null);
    useImperativeHandle(ref, () => ({
        clear: () => canvasRef.current.clearSignature(),
        read: () => canvasRef.current.readSignature(),
    }));
    return (
        <SignatureCanvas
            ref={canvasRef}
            imageType="image/png"
            trimWhitespace
            penColor={colors.text}
            minWidth={1.2}
            maxWidth={2.8}
            minDistance={2}
            webStyle={PAGE_CSS}
            onBegin={onStrokeStart}
            onOK={(dataUri) => onRead(dataUri.split(',')[1])}
            onEmpty={() => onRead(null)}
            onError={onError}
        />
    );
}
