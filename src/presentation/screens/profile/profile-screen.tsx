import type { ReactElement } from 'react';
import { CardList } from '@presentation/base/widgets/card';
import { Screen, ScreenBody, ScreenHeader, TAB_SCREEN_EDGES } from '@presentation/base/widgets/screen';
import { Section } from '@presentation/base/widgets/section';
import { commonText } from '@presentation/i18n/common-text';
import { profileText } from '@presentation/i18n/profile-text';
import { recipeText } from '@presentation/i18n/recipe-text';
import { useAppNavigation } from '@presentation/navigation/use-app-navigation';
import { useRecords, useSession } from '@presentation/session/session-context';
import { AccountSection } from './sections/account-section';
import { FoodSection } from './sections/food-section';
import { RegionSection } from './sections/region-section';
import { SettingsRow } from './settings-row';

function SavedRecipesSection(): ReactElement {
  const navigation = useAppNavigation();
  const favouriteCount = useRecords('recipes').filter((recipe) => recipe.favourite).length;
  const cookedCount = useRecords('cooked').length;
  return (
    <Section label={profileText.recipesSection}>
      <CardList>
        <SettingsRow
          icon="heart-outline"
          label={recipeText.favourites.title}
          detail={recipeText.favourites.formatCount(favouriteCount)}
          onPress={() => navigation.navigate('Favourites')}
        />
        <SettingsRow
          icon="time-outline"
          label={recipeText.history.title}
          detail={recipeText.history.formatCount(cookedCount)}
          onPress={() => navigation.navigate('History')}
        />
      </CardList>
    </Section>
  );
}

export function ProfileScreen(): ReactElement {
  const { user } = useSession();
  return (
    <Screen edges={TAB_SCREEN_EDGES}>
      <ScreenHeader title={profileText.title} caption={user.email ?? commonText.appName} />
      <ScreenBody>
        <FoodSection />
        <SavedRecipesSection />
        <RegionSection />
        <AccountSection />
      </ScreenBody>
    </Screen>
  );
}
