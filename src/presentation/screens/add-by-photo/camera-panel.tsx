import { CameraView, useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { RADII, SPACING } from '@presentation/base/theme/tokens';
import { createStylesHook } from '@presentation/base/theme/use-theme';
import { Button } from '@presentation/base/widgets/button';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { MessageState } from '@presentation/base/widgets/message-state';
import { Touchable } from '@presentation/base/widgets/touchable';
import { addItemsText } from '@presentation/i18n/add-items-text';
import { commonText } from '@presentation/i18n/common-text';
import { useSession } from '@presentation/session/session-context';
import type { PhotoSource } from './use-photos';

const photoText = addItemsText.photo;

/** Requests the permission on mount, and reads it again when the user returns from the system settings. */
function useCameraAccess(): 'pending' | 'granted' | 'denied' {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (permission === null) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}

interface CameraPanelProps {
  disabled: boolean;
  onAddPhotos: (source: PhotoSource) => void;
}

export function CameraPanel({ disabled, onAddPhotos }: CameraPanelProps): ReactElement {
  const styles = useStyles();
  const { photoGateway } = useSession().dependencies;
  const access = useCameraAccess();
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);

  async function takePhoto(): Promise<string[]> {
    const picture = await cameraRef.current?.takePictureAsync();
    return picture ? [picture.uri] : [];
  }

  function openGallery(): void {
    onAddPhotos(photoGateway.pickImages);
  }

  if (access === 'denied') {
    return (
      <MessageState emojis={['📷']} title={photoText.deniedTitle} message={photoText.deniedMessage}>
        <Button
          variant="tonal"
          icon="images-outline"
          label={photoText.gallery}
          disabled={disabled}
          onPress={openGallery}
        />
        <Button variant="link" label={commonText.openSettings} onPress={() => openSettings().catch(showErrorNotice)} />
      </MessageState>
    );
  }
  return (
    <View style={styles.viewfinder}>
      {access === 'granted' && (
        <CameraView
          ref={cameraRef}
          facing="back"
          responsiveOrientationWhenOrientationLocked
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setIsCameraReady(true)}
        />
      )}
      <View style={styles.galleryButton}>
        <IconButton
          variant="circle"
          icon="images-outline"
          label={photoText.gallery}
          disabled={disabled}
          onPress={openGallery}
        />
      </View>
      <Touchable
        aria-label={photoText.takePhoto}
        disabled={disabled || !isCameraReady}
        onPress={() => onAddPhotos(takePhoto)}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  viewfinder: {
    flexGrow: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACING.lg,
    borderRadius: RADII.sheet,
    overflow: 'hidden',
    backgroundColor: palette.scrim,
  },
  galleryButton: { position: 'absolute', left: SPACING.xl, bottom: SPACING.xxl },
  shutterRing: { padding: SPACING.xs, borderRadius: RADII.pill, borderWidth: SPACING.xs, borderColor: palette.plate },
  shutter: { width: 58, height: 58, borderRadius: RADII.pill, backgroundColor: palette.plate },
}));
