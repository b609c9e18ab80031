import type { ReactElement } from 'react';
import { Button } from '@presentation/base/widgets/button';
import { Row } from '@presentation/base/widgets/layout';
import { pantryText } from '@presentation/i18n/pantry-text';
import { useAppNavigation } from '@presentation/navigation/use-app-navigation';
import type { TextSource } from '@presentation/screens/add-items/add-items-sheet';

export function AddButtons({ onSelectSource }: { onSelectSource: (source: TextSource) => void }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row wrap>
      <Button
        fill
        variant="tonal"
        icon="camera-outline"
        label={pantryText.photo}
        onPress={() => navigation.navigate('AddByPhoto')}
      />
      <Button
        fill
        variant="tonal"
        icon="create-outline"
        label={pantryText.type}
        onPress={() => onSelectSource('text')}
      />
      <Button
        fill
        variant="tonal"
        icon="mic-outline"
        label={pantryText.speak}
        onPress={() => onSelectSource('voice')}
      />
    </Row>
  );
}
