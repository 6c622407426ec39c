import { documents } from '@chalkline/mobile/src/services/documents';
import { photos } from '@chalkline/mobile/src/services/photos';
import { systemClock } from '@chalkline/mobile/src/services/systemClock';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { del, get, keys, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqliteWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { createStandIns } from '../standIns';
import { createDatabaseStandIn } from '../standIns/databases';
import { createFileStandIn } from '../standIns/files';
import { CameraPreview } from './CameraPreview';
import { DateTimePicker } from './DateTimePicker';
import { demoPhotoUris } from './demoPhotos';
import { SignaturePad } from './SignaturePad';
import { createSiteMap } from './SiteMap';

const disk = { get, set, keys, delete: del };

async function readUri(uri) {
    return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

function createUri(bytes) {
    return URL.createObjectURL(new Blob([bytes]));
}

function createFormData(bytes, name) {
    const formData = new FormData();
    formData.append('file', new Blob([bytes]), name);
    return formData;
}

function followBrowserConnection(deviceState) {
    const updateConnection = () => deviceState.setState({ isOnline: navigator.onLine });
    window.addEventListener('online', updateConnection);
    window.addEventListener('offline', updateConnection);
    updateConnection();
}

// A download stands in for the share sheet.
function downloadSharedItems(deviceState) {
    deviceState.subscribe(({ sharedItems }, previousState) => {
        if (sharedItems !== previousState.sharedItems) {
            const { name = 'Chalkline.txt', text, bytes = text } = sharedItems.at(-1);
            Object.assign(document.createElement('a'), { href: createUri(bytes), download: name }).click();
        }
    });
}

export function createPreviewServices({ serverUrl, deviceState }) {
    followBrowserConnection(deviceState);
    downloadSharedItems(deviceState);
    return {
        ...createStandIns({ deviceState, disk, demoPhotoUris, convertToJpeg: photos.convertToJpeg }),
        serverUrl,
        WebSocket,
        clock: systemClock,
        createId: () => crypto.randomUUID(),
        device: { name: 'Browser preview', languageCodes: navigator.languages.map((tag) => tag.split('-')[0]) },
        keyValueStorage: AsyncStorage,
        secureStorage: { getItem: async (key) => (await get(key)) ?? null, setItem: set, removeItem: del },
        databases: createDatabaseStandIn({ sqlJsPromise: initSqlJs({ locateFile: () => sqliteWasmUrl }), disk }),
        files: createFileStandIn({ disk, readUri, createUri, createFormData }),
        documents,
        crashReporter: { reportError: (error) => console.error(error) },
        components: { CameraPreview, DateTimePicker, SignaturePad, SiteMap: createSiteMap(deviceState) },
    };
}
