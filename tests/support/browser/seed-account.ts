import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import type { Credentials } from '@application/ports/auth-gateway';
import { addOnboardingRecord, type AccountRecords } from '../create-records';

/** Creates an account in the emulators that has finished onboarding and owns `records`. */
async function seedAccount(records: AccountRecords = {}): Promise<Credentials> {
  if (getApps().length === 0) initializeApp();
  const credentials = { email: `cook-${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
  const { uid } = await getAuth().createUser(credentials);

  const batch = getFirestore().batch();
  for (const [collection, collectionRecords] of Object.entries(addOnboardingRecord(records))) {
    for (const record of collectionRecords) {
      const document = getFirestore().doc(`users/${uid}/${collection}/${record.id}`);
      batch.set(document, { ...record, userId: uid, syncedAt: FieldValue.serverTimestamp() });
    }
  }
  await batch.commit();
  return credentials;
}

export async function enterCredentials(page: Page, { email, password }: Credentials) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

export async function openSeededAccount(page: Page, records: AccountRecords = {}) {
  const credentials = await seedAccount(records);
  await page.goto('/');
  await enterCredentials(page, credentials);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Pantry', exact: true })).toBeVisible();
}
