import type { ReactElement } from 'react';
import { Button } from '@presentation/base/widgets/button';
import { MessageState } from '@presentation/base/widgets/message-state';
import { recipeText } from '@presentation/i18n/recipe-text';
import { useAppNavigation } from '@presentation/navigation/use-app-navigation';

export function EmptyPantryState(): ReactElement {
  const navigation = useAppNavigation();
  const { title, message, action } = recipeText.emptyPantry;
  return (
    <MessageState emojis={['🧺']} title={title} message={message}>
      <Button icon="add" label={action} onPress={() => navigation.navigate('Tabs', { screen: 'Pantry' })} />
    </MessageState>
  );
}
