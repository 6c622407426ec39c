import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

/** `ref.current.takePhoto()` resolves to the photo's URI. Call it only after `onReady`. */
export function CameraPreview({ ref, isTorchOn, onReady, onError, style }) {
    const cameraRef = useRef(null);

    useImperativeHandle(ref, () => ({
        takePhoto: async () => (await cameraRef.current.takePictureAsync({ quality: 0.9 })).uri,
    }));

    return (
        <CameraView
            ref={cameraRef}
            facing="back"
            responsiveOrientationWhenOrientationLocked
            enableTorch={isTorchOn}
            onCameraReady={onReady}
            onMountError={onError}
            style={style}
        />
    );
}
