import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';
import { setItemsChecked } from '@application/shopping/shopping-actions';
import { canMoveToPantry, containsAllergen, type ShoppingItem } from '@domain/shopping/shopping-item';
import { formatLineAmounts, type ShoppingLine } from '@domain/shopping/shopping-lines';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { ICON_SIZES, SPACING } from '@presentation/base/theme/tokens';
import { useTheme } from '@presentation/base/theme/use-theme';
import { AppText } from '@presentation/base/widgets/app-text';
import { Button } from '@presentation/base/widgets/button';
import { DeletableRow } from '@presentation/base/widgets/deletable-row';
import { Icon } from '@presentation/base/widgets/icon';
import { commonText } from '@presentation/i18n/common-text';
import { capitalizeText, joinLabels } from '@presentation/i18n/format-text';
import { shoppingText } from '@presentation/i18n/shopping-text';
import { useRecipeCheck } from '@presentation/recipes/recipe-hooks';
import { useProfile, useRecords, useSession } from '@presentation/session/session-context';
import { deleteItemsWithUndo } from './shopping-commands';

/** Hidden from screen readers: the whole row is the accessible checkbox. */
function CheckMark({ isChecked, onPress }: { isChecked: boolean; onPress: () => void }): ReactElement {
  const { palette } = useTheme();
  return (
    <View aria-hidden>
      <BouncyCheckbox
        useBuiltInState={false}
        isChecked={isChecked}
        onPress={onPress}
        disableText
        size={ICON_SIZES.large}
        fillColor={palette.primary}
        innerIconStyle={{ borderWidth: 1.5, borderColor: isChecked ? palette.primary : palette.textMuted }}
        iconComponent={isChecked && <Icon name="checkmark" color="onPrimary" size={ICON_SIZES.small} />}
      />
    </View>
  );
}

/** Omits the title of a recipe that the profile excludes. */
function useRecipeTitles(line: ShoppingLine): string {
  const isAllowed = useRecipeCheck();
  const recipes = useRecords('recipes').filter((recipe) => line.items.some((item) => item.recipeId === recipe.id));
  return joinLabels(recipes.filter(isAllowed).map((recipe) => recipe.title));
}

interface ShoppingRowProps {
  line: ShoppingLine;
  onMoveToPantry: (items: readonly ShoppingItem[]) => void;
}

export function ShoppingRow({ line, onMoveToPantry }: ShoppingRowProps): ReactElement {
  const session = useSession();
  const recipeTitles = useRecipeTitles(line);
  const profile = useProfile();
  const amounts = formatLineAmounts(line, profile.units);
  const warning = containsAllergen(line, profile) && shoppingText.allergenWarning;
  const name = capitalizeText(line.name);
  const isChecked = line.items[0].checked;
  const detail = isChecked ? amounts : recipeTitles;

  function toggleChecked(): void {
    setItemsChecked(session, line.items, !isChecked).catch(showErrorNotice);
  }

  const amountText = (
    <AppText variant="caption" color="textMuted" align="right">
      {amounts}
    </AppText>
  );
  const moveButton = (
    <View style={styles.moveButton}>
      <Button
        variant="link"
        label={shoppingText.moveToPantry}
        aria-label={shoppingText.formatMoveToPantry(name)}
        onPress={() => onMoveToPantry(line.items)}
      />
    </View>
  );

  return (
    <DeletableRow
      label={joinLabels([name, amounts, recipeTitles, warning])}
      touchableProps={{ role: 'checkbox', 'aria-checked': isChecked, onPress: toggleChecked }}
      onDelete={() => deleteItemsWithUndo(session, line.items, commonText.formatRemoved(name))}
      leading={<CheckMark isChecked={isChecked} onPress={toggleChecked} />}
      trailing={!isChecked && amountText}
      actions={canMoveToPantry(line.items[0]) && moveButton}
    >
      <AppText variant="bodyStrong" color={isChecked ? 'textMuted' : 'text'} style={isChecked && styles.checkedName}>
        {name}
      </AppText>
      {detail !== '' && (
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      )}
      {warning && (
        <AppText variant="caption" color="danger">
          {warning}
        </AppText>
      )}
    </DeletableRow>
  );
}

const styles = StyleSheet.create({
  checkedName: { textDecorationLine: 'line-through' },
  moveButton: { maxWidth: '42%', paddingRight: SPACING.sm },
});
