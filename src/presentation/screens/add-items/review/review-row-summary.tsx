import type { ReactElement } from 'react';
import type { Confidence } from '@domain/api/recognize-images';
import { isKnownIngredient } from '@domain/ingredients/resolve-ingredient';
import type { SaveOutcome } from '@domain/pantry/plan-pantry-changes';
import type { ReviewRow } from '@domain/pantry/review-row';
import { formatAmount } from '@domain/quantities/format-amount';
import type { Tone } from '@presentation/base/theme/palette';
import { AppText } from '@presentation/base/widgets/app-text';
import { Badge } from '@presentation/base/widgets/badge';
import { FoodTile } from '@presentation/base/widgets/food-tile';
import { Icon } from '@presentation/base/widgets/icon';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { Row } from '@presentation/base/widgets/layout';
import { ListRow } from '@presentation/base/widgets/list-row';
import { addItemsText } from '@presentation/i18n/add-items-text';
import { capitalizeText, joinLabels } from '@presentation/i18n/format-text';
import { pantryText } from '@presentation/i18n/pantry-text';
import { useProfile } from '@presentation/session/session-context';
import { describeOutcome, OutcomeNote } from '../outcome-note';

const reviewText = addItemsText.review;
const CONFIDENCE_TONES: Record<Confidence, Tone> = { high: 'positive', medium: 'neutral', low: 'attention' };

interface ReviewRowSummaryProps {
  row: ReviewRow;
  outcome: SaveOutcome;
  onEdit: () => void;
  onRemove: () => void;
}

export function ReviewRowSummary({ row, outcome, onEdit, onRemove }: ReviewRowSummaryProps): ReactElement {
  const { units } = useProfile();
  const { item, confidence } = row;
  const name = capitalizeText(item.displayName);
  // A rejected amount is shown as it was entered, so that the error makes sense.
  const amount = outcome.kind === 'invalid' ? row.amountText : formatAmount(item, units);
  const location = pantryText.locations[item.location];
  const unknownNote = outcome.kind === 'new' && !isKnownIngredient(item.name) && reviewText.unknownFood;
  const confidenceLabel = confidence && reviewText.formatConfidence(reviewText.confidences[confidence]);
  const description = joinLabels([
    name,
    amount,
    location,
    confidenceLabel,
    describeOutcome(outcome, units),
    unknownNote,
  ]);

  return (
    <ListRow
      label={reviewText.formatEdit(description)}
      touchableProps={{ onPress: onEdit }}
      leading={<FoodTile name={item.name} />}
      trailing={<Icon name="pencil-outline" />}
      actions={<IconButton icon="close" label={reviewText.formatRemove(name)} onPress={onRemove} />}
    >
      <Row gap="xs" justify="space-between" wrap>
        <AppText variant="bodyStrong">{name}</AppText>
        {confidence && <Badge label={reviewText.confidences[confidence]} tone={CONFIDENCE_TONES[confidence]} />}
      </Row>
      <AppText variant="caption" color="textMuted">{`${amount || reviewText.addAmount} · ${location}`}</AppText>
      <OutcomeNote outcome={outcome} />
      {unknownNote && (
        <AppText variant="caption" color="accent">
          {unknownNote}
        </AppText>
      )}
    </ListRow>
  );
}
