import { useState, type ReactElement } from 'react';
import { getFreshness } from '@domain/pantry/freshness';
import { Button } from '@presentation/base/widgets/button';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { MessageState } from '@presentation/base/widgets/message-state';
import { Screen, ScreenBody, ScreenFooter, ScreenHeader, TAB_SCREEN_EDGES } from '@presentation/base/widgets/screen';
import { pantryText } from '@presentation/i18n/pantry-text';
import { useAppNavigation } from '@presentation/navigation/use-app-navigation';
import { AddItemsSheet, type TextSource } from '@presentation/screens/add-items/add-items-sheet';
import { useRecipeGeneration } from '@presentation/screens/recipes/recipe-generation-context';
import { usePantry, useToday } from '@presentation/session/session-context';
import { AddButtons } from './add-buttons';
import { EditItemSheet } from './edit/edit-item-sheet';
import { PantryList } from './pantry-list';
import { SearchField } from './search-field';

function FindRecipesButton({ disabled }: { disabled: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { generateSet } = useRecipeGeneration();

  function findRecipes(): void {
    generateSet();
    navigation.navigate('Tabs', { screen: 'Recipes' });
  }

  return <Button icon="sparkles" label={pantryText.findRecipes} disabled={disabled} onPress={findRecipes} />;
}

export function PantryScreen(): ReactElement {
  const pantry = usePantry();
  const today = useToday();
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const [addSource, setAddSource] = useState<TextSource | null>(null);
  const [editedItemId, setEditedItemId] = useState<string | null>(null);
  const isEmpty = pantry.length === 0;
  const editedItem = pantry.find((item) => item.id === editedItemId);
  const expiringCount = pantry.filter((item) => getFreshness(item, today) === 'use_soon').length;

  const searchButton =
    query === null ? (
      <IconButton variant="circle" icon="search" label={pantryText.search} onPress={() => setQuery('')} />
    ) : (
      <IconButton variant="circle" icon="close" label={pantryText.closeSearch} onPress={() => setQuery(null)} />
    );

  return (
    <Screen edges={TAB_SCREEN_EDGES}>
      {isEmpty ? (
        <>
          <ScreenHeader title={pantryText.title} caption={pantryText.emptyCaption} />
          <ScreenBody>
            <MessageState emojis={['🧺']} title={pantryText.emptyTitle} message={pantryText.emptyMessage}>
              <AddButtons onSelectSource={setAddSource} />
            </MessageState>
          </ScreenBody>
        </>
      ) : (
        <>
          <ScreenHeader
            title={pantryText.title}
            caption={pantryText.formatSummary(pantry.length, expiringCount)}
            action={searchButton}
          >
            {query === null ? <AddButtons onSelectSource={setAddSource} /> : <SearchField onSearch={setQuery} />}
          </ScreenHeader>
          <PantryList query={query ?? ''} onEdit={setEditedItemId} />
        </>
      )}
      <ScreenFooter>
        <FindRecipesButton disabled={isEmpty} />
      </ScreenFooter>
      {addSource && <AddItemsSheet source={addSource} onClose={() => setAddSource(null)} />}
      {editedItem && <EditItemSheet item={editedItem} onClose={() => setEditedItemId(null)} />}
    </Screen>
  );
}
