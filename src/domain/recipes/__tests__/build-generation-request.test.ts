import { generateRecipesRequestSchema } from '@domain/api/generate-recipes';
import { createPantryItem, createProfile } from '@tests/support/create-records';
import { buildGenerationRequest } from '../build-generation-request';
import { NO_FILTERS } from '../recipe-filters';

function buildRequest(pantry, recentTitles = []) {
  const profile = createProfile({ allergies: ['peanut'] });
  return buildGenerationRequest({
    pantry: pantry.map(createPantryItem),
    profile,
    recentTitles,
    filters: NO_FILTERS,
    today: '2027-07-15',
  });
}

describe('buildGenerationRequest', () => {
  it.each([
    { name: 'peanut butter', starred: true },
    { name: 'bleach', starred: true },
    { name: 'egg', useByDate: '2027-07-14' },
  ])('omits %j', (item) => {
    expect(buildRequest([item]).pantry).toEqual([]);
  });

  it('includes a starred item that is past its date', () => {
    expect(buildRequest([{ starred: true, useByDate: '2027-07-14' }]).pantry).toHaveLength(1);
  });

  it('orders starred items, then expiring items, before the others', () => {
    const { pantry } = buildRequest([
      { name: 'egg' },
      { name: 'feta', useByDate: '2027-07-16' },
      { name: 'leek', starred: true },
    ]);

    expect(pantry).toMatchObject([{ name: 'leek' }, { name: 'feta', isExpiringSoon: true }, { name: 'egg' }]);
  });

  it('returns a valid request for 600 items and 100 recent titles', () => {
    const titles = Array.from({ length: 100 }, (_value, index) => `Supper ${index}`);

    expect(generateRecipesRequestSchema.safeParse(buildRequest(Array(600).fill({}), titles)).error).toBeUndefined();
  });
});
