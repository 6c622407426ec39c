import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import { SiteDiagram } from '../components/SiteDiagram';
import { appState } from './appState';
import { audio } from './audio';
import { backgroundTask } from './backgroundTask';
import { canShowMap, readSentryDsn } from './buildSettings';
import { camera } from './camera';
import { CameraPreview } from './CameraPreview';
import { createCrashReporter } from './crashReporter';
import { databases } from './databases';
import { DateTimePicker } from './DateTimePicker';
import { documents } from './documents';
import { files } from './files';
import { fileViewer } from './fileViewer';
import { location } from './location';
import { network } from './network';
import { photos } from './photos';
import { createPushService } from './pushService';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { SignaturePad } from './SignaturePad';
import { SiteMap } from './SiteMap';
import { systemClock } from './systemClock';

/** Everything that the app needs from the phone. Entry points hand it to `createRuntime`. */
export function createDeviceServices({ serverUrl }) {
    return {
        serverUrl,
        WebSocket,
        clock: systemClock,
        createId: randomUUID,
        device: { name: modelName ?? '', languageCodes: getLocales().map((locale) => locale.languageCode) },
        keyValueStorage: AsyncStorage,
        secureStorage,
        databases,
        files,
        photos,
        camera,
        documents,
        sharing,
        fileViewer,
        audio,
        location,
        network,
        appState,
        backgroundTask,
        push: createPushService(),
        crashReporter: createCrashReporter(readSentryDsn()),
        components: { CameraPreview, DateTimePicker, SignaturePad, SiteMap: canShowMap() ? SiteMap : SiteDiagram },
    };
}
