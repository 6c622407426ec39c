import { Image } from 'expo-image';
import { useImperativeHandle, useState } from 'react';
import { demoPhotoUris } from './demoPhotos';

/** Shows a demo photo as the camera's picture, and another one after each shot. */
export function CameraPreview({ ref, onReady, style }) {
    const [shotCount, setShotCount] = useState(0);
    const uri = demoPhotoUris[shotCount % demoPhotoUris.length];

    useImperativeHandle(ref, () => ({
        async takePhoto() {
            setShotCount(shotCount + 1);
            return uri;
        },
    }));

    return <Image source={{ uri }} contentFit="cover" onLoad={onReady} style={style} />;
}
