import type { ReactElement } from 'react';
import { Button } from '@presentation/base/widgets/button';
import { MessageState } from '@presentation/base/widgets/message-state';
import { Screen, ScreenBody } from '@presentation/base/widgets/screen';
import { commonText } from '@presentation/i18n/common-text';
import { recipeDetailText } from '@presentation/i18n/recipe-detail-text';
import { useAppNavigation } from '@presentation/navigation/use-app-navigation';

export function RecipeUnavailableScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScreenBody>
        <MessageState emojis={['🍽️']} {...recipeDetailText.unavailable}>
          <Button label={commonText.back} onPress={navigation.popToTop} />
        </MessageState>
      </ScreenBody>
    </Screen>
  );
}
