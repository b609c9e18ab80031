import type { ReactElement } from 'react';
import { groupBy } from '@domain/group-by';
import { searchPantry } from '@domain/pantry/search-pantry';
import { MessageState } from '@presentation/base/widgets/message-state';
import { ScreenBody } from '@presentation/base/widgets/screen';
import { SectionList } from '@presentation/base/widgets/section-list';
import { pantryText } from '@presentation/i18n/pantry-text';
import { usePantry } from '@presentation/session/session-context';
import { PantryRow } from './pantry-row';

export function PantryList({ query, onEdit }: { query: string; onEdit: (itemId: string) => void }): ReactElement {
  const items = searchPantry(usePantry(), query);
  const sections = [...groupBy(items, (item) => item.location)].map(([location, locationItems]) => ({
    label: `${pantryText.locations[location]} · ${locationItems.length}`,
    items: locationItems,
  }));

  if (sections.length === 0) {
    return (
      <ScreenBody>
        <MessageState emojis={['🔍']} title={pantryText.noResultsTitle} message={pantryText.noResultsMessage} />
      </ScreenBody>
    );
  }
  return (
    <SectionList
      sections={sections}
      getKey={(item) => item.id}
      renderRow={(item) => <PantryRow item={item} onEdit={onEdit} />}
    />
  );
}
