import { DateTimePicker } from '@chalkline/dev/preview/DateTimePicker';
import { SiteDiagram } from '@chalkline/mobile/src/components/SiteDiagram';
import { useEffect, useImperativeHandle } from 'react';
import { SignaturePad } from './SignaturePad';
import { demoPhotoUris } from './testMedia';

function CameraPreview({ ref, onReady }) {
    useImperativeHandle(ref, () => ({ takePhoto: async () => demoPhotoUris[0] }));
    useEffect(() => {
        onReady();
    }, [onReady]);
    return null;
}

export const testComponents = { CameraPreview, DateTimePicker, SignaturePad, SiteMap: SiteDiagram };
