import { selectionAsync } from 'expo-haptics';
import { memo, type ReactElement } from 'react';
import { toggleStar } from '@application/pantry/pantry-actions';
import { getFreshness, isSeasonalItem } from '@domain/pantry/freshness';
import { getItemWarning } from '@domain/pantry/item-warning';
import type { PantryItem } from '@domain/pantry/pantry-item';
import type { Hemisphere } from '@domain/profile/profile';
import { formatAmount } from '@domain/quantities/format-amount';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { AppText } from '@presentation/base/widgets/app-text';
import { Badge, type BadgeProps } from '@presentation/base/widgets/badge';
import { DeletableRow } from '@presentation/base/widgets/deletable-row';
import { FoodTile } from '@presentation/base/widgets/food-tile';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { Row } from '@presentation/base/widgets/layout';
import { commonText } from '@presentation/i18n/common-text';
import { capitalizeText, joinLabels } from '@presentation/i18n/format-text';
import { pantryText } from '@presentation/i18n/pantry-text';
import { useProfile, useSession, useToday } from '@presentation/session/session-context';
import { deleteItemWithUndo } from './delete-item-with-undo';

function listBadges(item: PantryItem, today: string, hemisphere: Hemisphere): BadgeProps[] {
  const freshness = getFreshness(item, today);
  const badges: (BadgeProps | false)[] = [
    freshness === 'past_date' && { label: pantryText.pastDate, tone: 'attention' },
    freshness === 'use_soon' && { label: pantryText.useSoon, tone: 'attention' },
    isSeasonalItem(item, today, hemisphere) && { label: commonText.inSeason, tone: 'positive' },
    item.onSale && { label: commonText.onSale, tone: 'attention' },
  ];
  return badges.filter((badge) => badge !== false);
}

interface PantryRowProps {
  item: PantryItem;
  onEdit: (itemId: string) => void;
}

export const PantryRow = memo(function PantryRow({ item, onEdit }: PantryRowProps): ReactElement {
  const session = useSession();
  const profile = useProfile();
  const badges = listBadges(item, useToday(), profile.hemisphere);
  const name = capitalizeText(item.displayName);
  const amount = formatAmount(item, profile.units);
  const warning = getItemWarning(item, profile);
  const warningText = warning && pantryText.warnings[warning];

  function handleStarPress(): void {
    void selectionAsync();
    toggleStar(session, item).catch(showErrorNotice);
  }

  return (
    <DeletableRow
      label={joinLabels([name, amount, ...badges.map((badge) => badge.label), warningText])}
      touchableProps={{ onPress: () => onEdit(item.id) }}
      onDelete={() => deleteItemWithUndo(session, item)}
      leading={<FoodTile name={item.name} />}
      actions={
        <IconButton
          role="checkbox"
          aria-checked={item.starred}
          icon={item.starred ? 'star' : 'star-outline'}
          color={item.starred ? 'star' : 'textMuted'}
          label={pantryText.formatStar(name)}
          onPress={handleStarPress}
        />
      }
    >
      <AppText variant="bodyStrong">{name}</AppText>
      <Row gap="xs" wrap>
        {amount !== '' && (
          <AppText variant="caption" color="textMuted">
            {amount}
          </AppText>
        )}
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
      {warning && (
        <AppText variant="caption" color={warning === 'conflict' ? 'danger' : 'accent'}>
          {warningText}
        </AppText>
      )}
    </DeletableRow>
  );
});
