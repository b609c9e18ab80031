import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { MediaRef } from '@application/ports/media-store';
import { MAX_IMAGE_COUNT } from '@domain/limits';
import { ICON_SIZES, RADII, SPACING } from '@presentation/base/theme/tokens';
import { createStylesHook } from '@presentation/base/theme/use-theme';
import { Icon } from '@presentation/base/widgets/icon';
import { Row } from '@presentation/base/widgets/layout';
import { Touchable } from '@presentation/base/widgets/touchable';
import { addItemsText } from '@presentation/i18n/add-items-text';

interface PhotoThumbnailsProps {
  photos: readonly MediaRef[];
  disabled: boolean;
  onRemove: (photo: MediaRef) => void;
}

export function PhotoThumbnails({ photos, disabled, onRemove }: PhotoThumbnailsProps): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={addItemsText.photo.formatRemovePhoto(index + 1)}
          disabled={disabled}
          onPress={() => onRemove(photo)}
          style={styles.slot}
        >
          <Image source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
          <View style={styles.removeIcon}>
            <Icon name="close" color="text" size={ICON_SIZES.small} />
          </View>
        </Touchable>
      ))}
      {Array.from({ length: MAX_IMAGE_COUNT - photos.length }, (_value, index) => (
        <View key={index} style={[styles.slot, styles.emptySlot]}>
          <Icon name="image-outline" />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  slot: {
    flex: 1,
    minWidth: 0,
    height: 76,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: palette.border,
    overflow: 'hidden',
  },
  emptySlot: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.surface },
  removeIcon: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: palette.surface,
  },
}));
