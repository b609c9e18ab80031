import type { UserSession } from '@application/session/user-session';
import { createPantryDraft, type PantryEntry } from '@domain/pantry/pantry-draft';
import type { PantryChange, PantryDraft, PantryItem } from '@domain/pantry/pantry-item';
import { planAdditions, planEdit, type SaveOutcome } from '@domain/pantry/plan-pantry-changes';
import { includeDuplicateDeletions, selectPantry } from '@domain/pantry/select-pantry';

export function getPantry(session: UserSession): PantryItem[] {
  return selectPantry(session.recordStore.getState().records.pantry);
}

export function createPantryDrafts(
  { dependencies }: UserSession,
  entries: readonly PantryEntry[],
  source: PantryItem['source'],
): PantryDraft[] {
  const addedAt = dependencies.clock.getTime();
  return entries.map((entry) => createPantryDraft(entry, { id: dependencies.createId(), source, addedAt }));
}

export function applyPantryChange({ recordStore }: UserSession, change: PantryChange): Promise<void> {
  const { savedItems, deletedIds } = includeDuplicateDeletions(change, recordStore.getState().records.pantry);
  return recordStore.saveRecords('pantry', savedItems, deletedIds);
}

/** Saves the valid `items`, merging duplicates. Resolves with the outcome of each, by its id. */
export async function addPantryItems(
  session: UserSession,
  items: readonly PantryDraft[],
): Promise<Map<string, SaveOutcome>> {
  const { change, outcomes } = planAdditions(getPantry(session), items);
  await applyPantryChange(session, change);
  return outcomes;
}

/** Saves `editedItem` if it is valid, merging it into a duplicate. */
export function editPantryItem(session: UserSession, editedItem: PantryDraft): Promise<void> {
  return applyPantryChange(session, planEdit(getPantry(session), editedItem).change);
}

export function toggleStar(session: UserSession, item: PantryItem): Promise<void> {
  return applyPantryChange(session, { savedItems: [{ ...item, starred: !item.starred }], deletedIds: [] });
}

export function deletePantryItem(session: UserSession, item: PantryItem): Promise<void> {
  return applyPantryChange(session, { savedItems: [], deletedIds: [item.id] });
}

/** Adds removed stock back under new ids. The pantry selector merges it with any stock of the same food. */
export function restorePantryItems(session: UserSession, items: readonly PantryDraft[]): Promise<void> {
  const restoredItems = items.map((item) => ({ ...item, id: session.dependencies.createId() }));
  return session.recordStore.saveRecords('pantry', restoredItems);
}
