import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { camera } from '../../src/services/camera';
import { CameraPreview } from '../../src/services/CameraPreview';

const getCameraView = () => screen.UNSAFE_getByType(CameraView);

afterEach(() => jest.restoreAllMocks());

test.each([true, false])('reads a permission with granted %s, without a prompt', async (granted) => {
    jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue({ granted });
    const showPrompt = jest.spyOn(Camera, 'requestCameraPermissionsAsync');

    expect(await camera.hasPermission()).toBe(granted);
    expect(showPrompt).not.toHaveBeenCalled();
});

test.each([true, false])('returns the answer %s of the permission prompt', async (granted) => {
    jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted });

    expect(await camera.requestPermission()).toBe(granted);
});

test('returns the URI of a photo', async () => {
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: 'file:///photo.jpg' });
    const ref = createRef();
    render(<CameraPreview ref={ref} />);

    expect(await ref.current.takePhoto()).toBe('file:///photo.jpg');
});

test('lights the torch of the back camera', () => {
    render(<CameraPreview isTorchOn />);

    expect(getCameraView().props).toMatchObject({ facing: 'back', enableTorch: true });
});

test('takes landscape photos while the orientation is locked', () => {
    render(<CameraPreview />);

    expect(getCameraView().props.responsiveOrientationWhenOrientationLocked).toBe(true);
});

test('reports that the camera is ready', () => {
    const onReady = jest.fn();
    render(<CameraPreview onReady={onReady} />);

    fireEvent(screen.root, 'cameraReady');

    expect(onReady).toHaveBeenCalledTimes(1);
});

test('reports a camera that cannot start', () => {
    const onError = jest.fn();
    render(<CameraPreview onError={onError} />);

    fireEvent(screen.root, 'mountError', { nativeEvent: { message: 'The camera is in use' } });

    expect(onError).toHaveBeenCalledWith({ message: 'The camera is in use' });
});
