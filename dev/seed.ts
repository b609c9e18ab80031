import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { createPantryDraft } from '@domain/pantry/pantry-draft';
import type { PantryDraft } from '@domain/pantry/pantry-item';
import { parseIngredientList } from '@domain/parsing/parse-ingredient-list';
import type { CollectionName } from '@domain/records/collections';
import { requireSettings } from '@infrastructure/require-settings';

/** Exists only in the Auth emulator. */
const TEST_LOGIN = { email: 'cook@example.com', password: 'sprigpot-dev' };

const PANTRY_TEXT = `6 eggs, 200 g spinach, 150 g feta, 2 courgettes, 200 g cheddar, 1 l milk, 400 g chicken thighs,
  4 carrots, 250 g mushrooms, 500 g greek yoghurt, 2 lemons, 4 onions, 1 head garlic, 1 kg potatoes, 1 kg basmati rice,
  500 g spaghetti, 2 cans chickpeas, 500 g oats, 3 bananas, 500 g frozen peas`;
const MARKET_TEXT = '500 g tomatoes, 3 red peppers';

async function createTestAccount(): Promise<void> {
  const userId = randomUUID();
  const time = Date.now();
  const batch = getFirestore().batch();

  function addRecord<Draft extends { id: string }>(collection: CollectionName, draft: Draft): void {
    const record = { ...draft, userId, updatedAt: time, deleted: false, syncedAt: FieldValue.serverTimestamp() };
    batch.set(getFirestore().doc(`users/${userId}/${collection}/${draft.id}`), record);
  }

  function addPantryItems(text: string, fields: Partial<PantryDraft>): void {
    for (const entry of parseIngredientList(text)) {
      addRecord('pantry', {
        ...createPantryDraft(entry, { id: randomUUID(), source: 'text', addedAt: time }),
        ...fields,
      });
    }
  }

  addRecord('profile', { id: 'onboardingCompleted', kind: 'onboardingCompleted', value: true });
  addPantryItems(PANTRY_TEXT, {});
  addPantryItems(MARKET_TEXT, { location: 'market', onSale: true });
  await batch.commit();
  await getAuth().createUser({ uid: userId, ...TEST_LOGIN });
}

async function seedEmulators(): Promise<void> {
  // Without these variables the Admin SDK would write to a real project.
  requireSettings({
    FIREBASE_AUTH_EMULATOR_HOST: process.env.FIREBASE_AUTH_EMULATOR_HOST,
    FIRESTORE_EMULATOR_HOST: process.env.FIRESTORE_EMULATOR_HOST,
  });

  initializeApp();
  const { users } = await getAuth().getUsers([{ email: TEST_LOGIN.email }]);
  if (users.length === 0) await createTestAccount();

  console.log(`
Sprigpot is starting. Ctrl-C stops everything.

  Test login       ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
  Browser preview  http://localhost:8081
  Phone            Install a development build (npx expo run:android or run:ios, with --no-bundler),
                   then press a or i here. docs/phone.md has the steps.
`);
}

void seedEmulators();
