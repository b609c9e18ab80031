import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, collectionGroup, deleteDoc, doc, getDoc, getDocs, setDoc, Timestamp } from 'firebase/firestore';
import { COLLECTION_NAMES } from '@domain/records/collections';
import { createDocument, setUpRulesEnvironment } from './support/rules-environment';
import { VALID_RECORDS } from './support/valid-records';

const { createUser, createSignedOutFirestore, writeAsServer } = setUpRulesEnvironment('demo-sprigpot-rules-access');

const NON_OWNERS = [
  ['another user', () => createUser().firestore],
  ['a signed-out client', createSignedOutFirestore],
] as const;

describe.each(COLLECTION_NAMES)('%s', (collectionName) => {
  const record = VALID_RECORDS[collectionName];

  async function createOwnerWithRecord() {
    const owner = createUser();
    await owner.writeRecord(collectionName, record);
    return { ...owner, path: `users/${owner.userId}/${collectionName}` };
  }

  it('allows the owner to create, read, list and write a tombstone', async () => {
    const { firestore, path, writeRecord } = await createOwnerWithRecord();

    await assertSucceeds(getDoc(doc(firestore, path, record.id)));
    await assertSucceeds(getDocs(collection(firestore, path)));
    await assertSucceeds(writeRecord(collectionName, record, { deleted: true, updatedAt: record.updatedAt + 1 }));
  });

  it.each(NON_OWNERS)('denies every operation to %s', async (_name, createFirestore) => {
    const { userId, writeRecord } = createUser();
    const reference = doc(createFirestore(), 'users', userId, collectionName, record.id);
    const document = createDocument({ ...record, userId });

    await assertFails(setDoc(reference, document));
    await writeRecord(collectionName, record);
    await assertFails(setDoc(reference, document));
    await assertFails(getDoc(reference));
    await assertFails(getDocs(reference.parent));
    await assertFails(deleteDoc(reference));
  });

  it('denies a query across users', async () => {
    await assertFails(getDocs(collectionGroup(createUser().firestore, collectionName)));
  });

  it('denies the owner the deletion of a document', async () => {
    const { firestore, path } = await createOwnerWithRecord();

    await assertFails(deleteDoc(doc(firestore, path, record.id)));
  });

  it('denies a decrease of updatedAt', async () => {
    const { writeRecord } = await createOwnerWithRecord();

    await assertFails(writeRecord(collectionName, record, { updatedAt: record.updatedAt - 1 }));
  });

  it("denies a write while the user's deletion marker exists", async () => {
    const { userId, writeRecord } = createUser();
    await writeAsServer(`deletedAccounts/${userId}`, { expiresAt: Timestamp.now() });

    await assertFails(writeRecord(collectionName, record));
  });
});

describe.each([
  ['usage/2027-07-15', { generationCount: 40, recognitionCount: 0 }],
  ['recognitionJobs/job-1', { id: 'job-1', imageCount: 1, status: 'done', detections: [], error: null }],
])('%s', (relativePath, data) => {
  it('allows the owner to read', async () => {
    const { userId, firestore } = createUser();
    const reference = doc(firestore, 'users', userId, relativePath);
    await writeAsServer(reference.path, data);

    await assertSucceeds(getDoc(reference));
  });

  it('denies the owner every write', async () => {
    const { userId, firestore } = createUser();
    const reference = doc(firestore, 'users', userId, relativePath);

    await assertFails(setDoc(reference, data));
    await writeAsServer(reference.path, data);
    await assertFails(setDoc(reference, data));
    await assertFails(deleteDoc(reference));
  });

  it.each(NON_OWNERS)('denies reads and writes to %s', async (_name, createFirestore) => {
    const reference = doc(createFirestore(), 'users/owner', relativePath);

    await assertFails(getDoc(reference));
    await assertFails(setDoc(reference, data));
  });
});

it.each(['deletedAccounts/{uid}', 'users/{uid}', 'users/{uid}/roles/admin', 'settings/{uid}'])(
  'denies every client access to %s',
  async (pathTemplate) => {
    const owner = createUser();

    for (const firestore of [owner.firestore, createUser().firestore, createSignedOutFirestore()]) {
      const reference = doc(firestore, pathTemplate.replace('{uid}', owner.userId));
      await assertFails(getDoc(reference));
      await assertFails(setDoc(reference, { expiresAt: Timestamp.now() }));
      await assertFails(deleteDoc(reference));
    }
  },
);
