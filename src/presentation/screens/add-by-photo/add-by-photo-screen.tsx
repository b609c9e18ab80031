import { useState, type ReactElement } from 'react';
import { recognizePhotos } from '@application/pantry/photo-actions';
import type { MediaRef } from '@application/ports/media-store';
import { MAX_IMAGE_COUNT } from '@domain/limits';
import { useAction } from '@presentation/base/hooks/use-action';
import { Sheet } from '@presentation/base/sheets/sheet';
import { CONTROL_HEIGHT } from '@presentation/base/theme/tokens';
import { AppText } from '@presentation/base/widgets/app-text';
import { Banner } from '@presentation/base/widgets/banner';
import { Button } from '@presentation/base/widgets/button';
import { Row } from '@presentation/base/widgets/layout';
import { ProgressLabel } from '@presentation/base/widgets/progress-label';
import { Screen, ScreenBody, ScreenFooter, ScreenHeader } from '@presentation/base/widgets/screen';
import { addItemsText } from '@presentation/i18n/add-items-text';
import { commonText } from '@presentation/i18n/common-text';
import { getErrorMessage } from '@presentation/i18n/error-text';
import { BackButton } from '@presentation/navigation/back-button';
import type { RootScreenProps } from '@presentation/navigation/routes';
import { AddItemsSheet } from '@presentation/screens/add-items/add-items-sheet';
import { ReviewPage } from '@presentation/screens/add-items/review/review-page';
import { useIsOnline, useSession } from '@presentation/session/session-context';
import { CameraPanel } from './camera-panel';
import { PhotoThumbnails } from './photo-thumbnails';
import { usePhotos } from './use-photos';

const photoText = addItemsText.photo;

function RecognitionProgress({ onCancel }: { onCancel: () => void }): ReactElement {
  return (
    <Row justify="space-between" style={{ minHeight: CONTROL_HEIGHT }} wrap>
      <ProgressLabel label={photoText.recognising} />
      <Button variant="link" label={commonText.cancel} onPress={onCancel} />
    </Row>
  );
}

export function AddByPhotoScreen({ navigation }: RootScreenProps<'AddByPhoto'>): ReactElement {
  const session = useSession();
  const isOnline = useIsOnline();
  const { photos, isImporting, addPhotos, removePhoto } = usePhotos();
  const recognition = useAction((sentPhotos: MediaRef[]) => recognizePhotos(session, sentPhotos));
  const [isTyping, setIsTyping] = useState(false);
  const { isPending, error, result: rows } = recognition;
  const hasNoFood = rows?.length === 0 && recognition.lastInput === photos;

  return (
    <Screen>
      <ScreenHeader title={photoText.title} caption={photoText.formatCaption(photos.length)} leading={<BackButton />} />
      <ScreenBody>
        {!isOnline && (
          <Banner icon="cloud-offline-outline" message={commonText.offline}>
            <Button variant="outline" label={addItemsText.typeInstead} onPress={() => setIsTyping(true)} />
          </Banner>
        )}
        {isOnline && error && <Banner message={getErrorMessage(error)} />}
        {hasNoFood && <Banner message={photoText.noFood} />}
        <CameraPanel disabled={isPending || isImporting || photos.length === MAX_IMAGE_COUNT} onAddPhotos={addPhotos} />
        <PhotoThumbnails photos={photos} disabled={isPending} onRemove={removePhoto} />
      </ScreenBody>
      <ScreenFooter>
        <AppText variant="caption" color="textMuted" align="center">
          {photoText.privacy}
        </AppText>
        {isPending ? (
          <RecognitionProgress onCancel={recognition.reset} />
        ) : (
          <Button
            icon={error ? 'refresh' : 'sparkles'}
            label={error ? commonText.retry : photoText.submit}
            disabled={!isOnline || isImporting || photos.length === 0}
            onPress={() => recognition.run(photos)}
          />
        )}
      </ScreenFooter>
      {rows !== undefined && rows.length > 0 && (
        <Sheet onClose={navigation.goBack} hasUnsavedInput>
          <ReviewPage initialRows={rows} onDone={navigation.goBack} />
        </Sheet>
      )}
      {isTyping && <AddItemsSheet source="text" onClose={navigation.goBack} />}
    </Screen>
  );
}
