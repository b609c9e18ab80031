import { useEffect, useEffectEvent, useImperativeHandle, type Ref } from 'react';

/** Replaces expo-camera. A picture's URI is the path of a file, which the fake photo gateway reads. */
export const fakeCamera = { isGranted: true, pictureUri: 'dev/sample-photos/tomatoes-and-onion.jpg' };

const refreshPermission = jest.fn();

export function useCameraPermissions() {
  return [{ granted: fakeCamera.isGranted }, jest.fn(), refreshPermission];
}

export function CameraView({ ref, onCameraReady }: { ref: Ref<unknown>; onCameraReady: () => void }) {
  const notifyReady = useEffectEvent(onCameraReady);
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: fakeCamera.pictureUri }) }));
  useEffect(() => notifyReady(), []);
  return null;
}
