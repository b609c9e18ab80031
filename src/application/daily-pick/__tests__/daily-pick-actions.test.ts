import { AppError } from '@domain/app-error';
import { createDailyPick, createCookedEntry, createPantryItem, createRecipe } from '@tests/support/create-records';
import { createTestSession, getRecords } from '@tests/support/create-test-session';
import { ensureDailyPick, rerollDailyPick } from '../daily-pick-actions';

const TODAY = '2027-07-15';

async function createPickSession(candidateTitles, records = {}) {
  const session = await createTestSession({ pantry: [createPantryItem()], ...records });
  const recipes = candidateTitles.map((title) => createRecipe({ title }));
  session.dependencies.backendApi.generateRecipes.mockResolvedValue({ recipes });
  return session;
}

function getPick(session) {
  return getRecords(session).dailyPicks.find(({ date }) => date === TODAY);
}

describe('ensureDailyPick', () => {
  it('generates once for a date', async () => {
    const session = await createPickSession(['First', 'Second']);

    await ensureDailyPick(session, TODAY);
    await ensureDailyPick(session, TODAY);

    expect(session.dependencies.backendApi.generateRecipes).toHaveBeenCalledTimes(1);
  });

  it('generates again on the next date', async () => {
    const session = await createPickSession(['First', 'Second']);

    await ensureDailyPick(session, '2027-07-14');
    await ensureDailyPick(session, TODAY);

    expect(session.dependencies.backendApi.generateRecipes).toHaveBeenCalledTimes(2);
  });

  it('does not replace the Recipes set', async () => {
    const session = await createPickSession(['First']);

    await ensureDailyPick(session, TODAY);

    expect(session.recipeSetStore.getState().value).toBeNull();
  });

  it("uses another device's pick that has not been synced yet", async () => {
    const session = await createPickSession(['First']);
    const recipe = createRecipe();
    const serverRecords = { dailyPicks: createDailyPick(TODAY, recipe), recipes: recipe };
    jest
      .spyOn(session.dependencies.remoteRecordStore, 'fetchRecord')
      .mockImplementation(async ({ collection }, id) => ({ id, data: serverRecords[collection], syncedAt: 1 }));

    await ensureDailyPick(session, TODAY);

    expect(getPick(session).recipeId).toBe(recipe.id);
  });

  it.each([
    ['offered 7 days ago', { dailyPicks: [createDailyPick('2027-07-08', createRecipe({ title: 'First' }))] }, 'Second'],
    ['offered 8 days ago', { dailyPicks: [createDailyPick('2027-07-07', createRecipe({ title: 'First' }))] }, 'First'],
    [
      'cooked 7 days ago',
      { cooked: [createCookedEntry({ title: 'first', cookedAt: new Date(2027, 6, 8).getTime() })] },
      'Second',
    ],
  ])('when "First" was %s, picks by the 7-day rule', async (_name, records, expectedTitle) => {
    const session = await createPickSession(['First', 'Second'], records);

    await ensureDailyPick(session, TODAY);

    expect(getPick(session).offeredTitles).toEqual([expectedTitle]);
  });

  it('rejects when every generated title is excluded', async () => {
    const session = await createPickSession(['First'], { cooked: [createCookedEntry({ title: 'First' })] });

    await expect(ensureDailyPick(session, TODAY)).rejects.toMatchObject({ code: 'no_valid_recipes' });
  });
});

describe('rerollDailyPick', () => {
  it('offers at most 3 further titles, also offline', async () => {
    const session = await createPickSession(['B', 'C', 'D', 'E', 'F']);
    await ensureDailyPick(session, TODAY);
    session.dependencies.networkMonitor.setOnline(false);

    for (let attempt = 0; attempt < 4; attempt += 1) await rerollDailyPick(session, TODAY);

    expect(getPick(session)).toMatchObject({ rerolls: 3, offeredTitles: ['B', 'C', 'D', 'E'] });
  });

  it('costs no reroll when generation fails', async () => {
    const session = await createPickSession(['First']);
    await ensureDailyPick(session, TODAY);
    session.dependencies.backendApi.generateRecipes.mockRejectedValue(new AppError('timeout', 'deadline-exceeded'));

    await expect(rerollDailyPick(session, TODAY)).rejects.toMatchObject({ code: 'timeout' });

    expect(getPick(session).rerolls).toBe(0);
  });
});
