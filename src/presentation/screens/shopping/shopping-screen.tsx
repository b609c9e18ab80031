import type { ReactElement } from 'react';
import { sendPurchases } from '@application/shopping/send-purchases';
import { canMoveToPantry, type ShoppingItem } from '@domain/shopping/shopping-item';
import { buildShoppingSections, countUncheckedLines, type ShoppingSection } from '@domain/shopping/shopping-lines';
import { useAction } from '@presentation/base/hooks/use-action';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { Button } from '@presentation/base/widgets/button';
import { MessageState } from '@presentation/base/widgets/message-state';
import { Screen, ScreenBody, ScreenFooter, ScreenHeader, TAB_SCREEN_EDGES } from '@presentation/base/widgets/screen';
import { SectionList } from '@presentation/base/widgets/section-list';
import { shoppingText } from '@presentation/i18n/shopping-text';
import { useProfile, useRecords, useSession } from '@presentation/session/session-context';
import { ShoppingAddField } from './shopping-add-field';
import { deleteItemsWithUndo, moveItemsWithNotice } from './shopping-commands';
import { ShoppingRow } from './shopping-row';

function ShoppingList({
  sections,
  movableItems,
}: {
  sections: ShoppingSection[];
  movableItems: ShoppingItem[];
}): ReactElement {
  const session = useSession();
  const moveAction = useAction(
    (movedItems: readonly ShoppingItem[]) => moveItemsWithNotice(session, movedItems),
    showErrorNotice,
  );
  const moveAllButton = (
    <Button
      variant="tonal"
      icon="basket-outline"
      label={shoppingText.moveAllToPantry}
      onPress={() => moveAction.run(movableItems)}
    />
  );
  return (
    <SectionList
      sections={sections.map(({ id, lines }) => ({ label: shoppingText.sections[id], items: lines }))}
      getKey={(line) => line.items[0].id}
      renderRow={(line) => <ShoppingRow line={line} onMoveToPantry={moveAction.run} />}
      footer={movableItems.length > 1 ? moveAllButton : null}
    />
  );
}

export function ShoppingScreen(): ReactElement {
  const session = useSession();
  const { units } = useProfile();
  const items = useRecords('shopping');
  const checkedItems = items.filter((item) => item.checked);
  const sections = buildShoppingSections(items);
  const itemsInAisleOrder = sections.flatMap(({ lines }) => lines.flatMap((line) => line.items));
  const uncheckedItems = itemsInAisleOrder.filter((item) => !item.checked);
  const sending = useAction(() => sendPurchases(session, uncheckedItems, units), showErrorNotice);

  function clearCheckedItems(): void {
    deleteItemsWithUndo(session, checkedItems, shoppingText.cleared);
  }

  return (
    <Screen edges={TAB_SCREEN_EDGES}>
      <ScreenHeader
        title={shoppingText.title}
        caption={shoppingText.formatSummary(countUncheckedLines(items))}
        action={
          checkedItems.length > 0 && (
            <Button variant="link" label={shoppingText.clearChecked} onPress={clearCheckedItems} />
          )
        }
      >
        <ShoppingAddField />
      </ScreenHeader>
      {items.length > 0 ? (
        <ShoppingList sections={sections} movableItems={items.filter(canMoveToPantry)} />
      ) : (
        <ScreenBody>
          <MessageState emojis={['🛒']} title={shoppingText.emptyTitle} message={shoppingText.emptyMessage} />
        </ScreenBody>
      )}
      {uncheckedItems.length > 0 && (
        <ScreenFooter>
          <Button icon="logo-whatsapp" label={shoppingText.send} onPress={sending.run} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
