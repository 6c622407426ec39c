import { WebView } from 'react-native-webview';

/** Shows the local file at `uri` with WebKit, which can read no other file and runs no script. */
export function DocumentView({ uri, renderError }) {
    return (
        <WebView
            source={{ uri }}
            originWhitelist={['file://*']}
            allowingReadAccessToURL={uri}
            javaScriptEnabled={false}
            startInLoadingState
            renderError={renderError}
        />
    );
}
