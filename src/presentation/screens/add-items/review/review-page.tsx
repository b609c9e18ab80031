import type { ReactElement } from 'react';
import { getCommonLocation, type ReviewRow } from '@domain/pantry/review-row';
import { SheetPage } from '@presentation/base/sheets/sheet-page';
import { AddField } from '@presentation/base/widgets/add-field';
import { Banner } from '@presentation/base/widgets/banner';
import { Button } from '@presentation/base/widgets/button';
import { SwitchRow } from '@presentation/base/widgets/switch-row';
import { addItemsText } from '@presentation/i18n/add-items-text';
import { pantryText } from '@presentation/i18n/pantry-text';
import { LocationChips } from '../item-fields';
import { ReviewRowList } from './review-row-list';
import { useReview } from './use-review';

const reviewText = addItemsText.review;

interface ReviewPageProps {
  initialRows: ReviewRow[];
  /** Foods that the user's text said they do not have. */
  absentNames?: string[];
  /** Called once every row is saved. */
  onDone: () => void;
}

export function ReviewPage({ initialRows, absentNames = [], onDone }: ReviewPageProps): ReactElement {
  const review = useReview(initialRows, onDone);
  const commonLocation = getCommonLocation(review.rows);
  const validCount = review.previews.filter(({ outcome }) => outcome.kind !== 'invalid').length;

  // Text that is still in the field becomes rows before anything is saved, so confirming never drops it.
  const footer =
    review.missedText.trim() === '' ? (
      <Button label={reviewText.formatConfirm(validCount)} disabled={validCount === 0} onPress={review.confirm} />
    ) : (
      <Button label={reviewText.addToList} onPress={review.addMissedItems} />
    );

  return (
    <SheetPage title={reviewText.formatTitle(review.rows.length)} subtitle={reviewText.subtitle} footer={footer}>
      {absentNames.length > 0 && <Banner message={reviewText.formatAbsent(absentNames)} />}
      {review.savedCount > 0 && <Banner message={reviewText.formatPartlyAdded(review.savedCount)} />}
      <LocationChips label={reviewText.locationForAll} selectedValue={commonLocation} onSelect={review.moveAllRows} />
      {commonLocation === 'market' && (
        <SwitchRow label={reviewText.saleForAll} value={review.isAllOnSale} onValueChange={review.toggleSale} />
      )}
      <ReviewRowList previews={review.previews} setRows={review.setRows} />
      <AddField
        label={reviewText.addMissed}
        value={review.missedText}
        error={review.missedTextError && pantryText.inputErrors[review.missedTextError]}
        onChangeText={review.changeMissedText}
        onSubmit={review.addMissedItems}
      />
    </SheetPage>
  );
}
