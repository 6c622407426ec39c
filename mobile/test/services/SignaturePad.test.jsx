import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';
import { SignaturePad } from '../../src/services/SignaturePad';

// The signature library is the real one. Only the native view under it is replaced.
jest.mock('react-native-webview', () => ({
    WebView: class extends require('react').Component {
        injectJavaScript = jest.fn();
        render() {
            return null;
        }
    },
}));

const getWebView = () => screen.UNSAFE_getByType(WebView);
const postPageMessage = (data) => fireEvent(getWebView(), 'message', { nativeEvent: { data } });

function renderPad() {
    const props = { ref: createRef(), onStrokeStart: jest.fn(), onRead: jest.fn(), onError: jest.fn() };
    render(<SignaturePad {...props} />);
    return props;
}

test('shows an inline page that loads nothing from the network', () => {
    renderPad();

    const { source } = getWebView().props;

    expect(source).toEqual({ html: expect.stringContaining('new SignaturePad(canvas') });
    expect(source.html).not.toMatch(/(src=|href=|url\(|@import )["']?(https?:)?\/\//);
});

test('keeps its page, and so the strokes, when its parent renders again', () => {
    const props = renderPad();
    const { source } = getWebView().props;

    screen.rerender(<SignaturePad {...props} onRead={jest.fn()} onStrokeStart={jest.fn()} />);

    expect(getWebView().props.source).toBe(source);
});

test.each([
    ['read', 'readSignature();true;'],
    ['clear', 'clearSignature();true;'],
])('%s() runs %s in the page', (methodName, expectedScript) => {
    const { ref } = renderPad();

    ref.current[methodName]();

    expect(getWebView().instance.injectJavaScript.mock.calls).toEqual([[expectedScript]]);
});

test('reports the start of a stroke', () => {
    const { onStrokeStart } = renderPad();

    postPageMessage('BEGIN');

    expect(onStrokeStart).toHaveBeenCalledTimes(1);
});

test('reads a signature as base64 without the data: prefix', () => {
    const { onRead } = renderPad();

    postPageMessage('data:image/png;base64,iVBORw0KGgo=');

    expect(onRead.mock.calls).toEqual([['iVBORw0KGgo=']]);
});

test('reads an empty pad as null', () => {
    const { onRead } = renderPad();

    postPageMessage('EMPTY');

    expect(onRead.mock.calls).toEqual([[null]]);
});
