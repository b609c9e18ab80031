import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { matchRecipeToPantry } from '@domain/recipes/match-recipe';
import { Sheet } from '@presentation/base/sheets/sheet';
import { SheetPage } from '@presentation/base/sheets/sheet-page';
import { SPACING } from '@presentation/base/theme/tokens';
import { AppText } from '@presentation/base/widgets/app-text';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { Column, Row } from '@presentation/base/widgets/layout';
import { SegmentBar } from '@presentation/base/widgets/segment-bar';
import { cookModeText } from '@presentation/i18n/cook-mode-text';
import { useAppNavigation } from '@presentation/navigation/use-app-navigation';
import { IngredientList } from '@presentation/recipes/ingredient-list';
import { useMatchContext } from '@presentation/session/session-context';
import type { CookStepProps } from './cook-step';

export function CookModeHeader({ recipe, ingredients, stepIndex }: CookStepProps): ReactElement {
  const navigation = useAppNavigation();
  const context = useMatchContext();
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <Column gap="lg" style={styles.header}>
      <Row justify="space-between">
        <IconButton variant="circle" icon="close" label={cookModeText.leave} onPress={navigation.goBack} />
        <AppText role="heading" variant="bodyStrong" align="center" numberOfLines={2}>
          {recipe.title}
        </AppText>
        <IconButton
          variant="circle"
          icon="list"
          label={cookModeText.allIngredients}
          onPress={() => setIsListOpen(true)}
        />
      </Row>
      <SegmentBar filledCount={stepIndex + 1} totalCount={recipe.steps.length} />
      {isListOpen && (
        <Sheet onClose={() => setIsListOpen(false)}>
          <SheetPage title={cookModeText.allIngredients}>
            <IngredientList match={matchRecipeToPantry(ingredients, context)} />
          </SheetPage>
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.lg, paddingBottom: SPACING.xs },
});
