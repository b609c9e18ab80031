import type { PropsWithChildren, ReactElement } from 'react';
import { Banner } from '@presentation/base/widgets/banner';
import { MessageState } from '@presentation/base/widgets/message-state';
import { Screen, ScreenBody, ScreenHeader } from '@presentation/base/widgets/screen';
import { recipeText } from '@presentation/i18n/recipe-text';
import { BackButton } from '@presentation/navigation/back-button';

interface SavedRecipesLayoutProps extends PropsWithChildren {
  text: typeof recipeText.favourites;
  emoji: string;
  visibleCount: number;
  /** The number of recipes that the current profile excludes. */
  hiddenCount: number;
}

export function SavedRecipesLayout({
  text,
  emoji,
  visibleCount,
  hiddenCount,
  children,
}: SavedRecipesLayoutProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={text.title} caption={text.formatCount(visibleCount)} leading={<BackButton />}>
        {hiddenCount > 0 && <Banner icon="eye-off-outline" message={recipeText.formatHiddenCount(hiddenCount)} />}
      </ScreenHeader>
      {visibleCount + hiddenCount > 0 ? (
        children
      ) : (
        <ScreenBody>
          <MessageState emojis={[emoji]} title={text.emptyTitle} message={text.emptyMessage} />
        </ScreenBody>
      )}
    </Screen>
  );
}
