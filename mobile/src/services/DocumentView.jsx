import { WebView } from 'react-native-webview';

// WebKit converts an Office file to HTML, and loads its frames, such as a workbook's sheets, from `x-apple-ql-id:`.
const DOCUMENT_ORIGINS = ['file://*', 'x-apple-ql-*'];

/** Shows the local file at `uri` with WebKit, which can read no other file and runs no script. */
export function DocumentView({ uri, renderError }) {
    return (
        <WebView
            source={{ uri }}
            originWhitelist={DOCUMENT_ORIGINS}
            allowingReadAccessToURL={uri}
            javaScriptEnabled={false}
            startInLoadingState
            renderError={renderError}
        />
    );
}
