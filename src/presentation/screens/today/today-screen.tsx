import type { ReactElement } from 'react';
import { addPurchases } from '@application/shopping/shopping-actions';
import { getListName } from '@domain/ingredients/list-name';
import { listSeasonalIngredients } from '@domain/ingredients/seasons';
import { getMonthNumber } from '@domain/local-date';
import { UNKNOWN_AMOUNT } from '@domain/quantities/amount';
import { showErrorNotice, showNotice } from '@presentation/base/notices/notice-store';
import { Chip } from '@presentation/base/widgets/chip';
import { ChipScroller } from '@presentation/base/widgets/chip-groups';
import { Screen, ScreenBody, ScreenHeader, TAB_SCREEN_EDGES } from '@presentation/base/widgets/screen';
import { Section } from '@presentation/base/widgets/section';
import { capitalizeText, formatLongDate } from '@presentation/i18n/format-text';
import { todayText } from '@presentation/i18n/today-text';
import { useProfile, useSession, useToday } from '@presentation/session/session-context';
import { PickSection } from './pick-section';

function SeasonSection(): ReactElement {
  const session = useSession();
  const ingredients = listSeasonalIngredients(getMonthNumber(useToday()), useProfile().hemisphere);

  function addToShoppingList(name: string): void {
    addPurchases(session, [{ name, qty: null, unit: null }])
      .then(() => showNotice({ message: todayText.formatSeasonalAdded(name) }))
      .catch(showErrorNotice);
  }

  return (
    <Section label={todayText.seasonSection}>
      <ChipScroller>
        {ingredients.map((ingredient) => {
          const name = capitalizeText(getListName(ingredient.name, UNKNOWN_AMOUNT));
          return (
            <Chip
              key={name}
              label={`${ingredient.emoji} ${name}`}
              aria-label={todayText.formatAddSeasonal(name)}
              trailingIcon="add"
              onPress={() => addToShoppingList(name)}
            />
          );
        })}
      </ChipScroller>
    </Section>
  );
}

export function TodayScreen(): ReactElement {
  const today = useToday();
  return (
    <Screen edges={TAB_SCREEN_EDGES}>
      <ScreenHeader title={todayText.title} caption={formatLongDate(today)} />
      <ScreenBody>
        <PickSection key={today} today={today} />
        <SeasonSection />
      </ScreenBody>
    </Screen>
  );
}
