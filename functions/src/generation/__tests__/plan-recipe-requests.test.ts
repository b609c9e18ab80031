import * as fc from 'fast-check';
import type { GenerateRecipesRequest } from '@domain/api/generate-recipes';
import { findIngredientConflicts } from '@domain/exclusions/find-ingredient-conflicts';
import { MAX_RECIPE_INGREDIENT_COUNT, MAX_REQUEST_PANTRY_COUNT } from '@domain/limits';
import { ALLERGENS, DIETS } from '@domain/profile/profile';
import { MEAL_TYPES } from '@domain/recipes/recipe';
import { NO_FILTERS } from '@domain/recipes/recipe-filters';
import {
  createGenerationRequest,
  createRequestItem,
  createRequestItems,
} from '@tests/functions/support/create-model-data';
import { createProfile } from '@tests/support/create-records';
import { sampleFoodNames } from '@tests/support/sample-food-names';
import { buildRecipeMessages } from '../../model/recipe-prompt';
import { getFlavour } from '../get-flavour';
import { MAX_REQUIRED_NAME_COUNT } from '../group-starred-names';
import { MAX_PROMPT_ITEM_COUNT, planRecipeRequests } from '../plan-recipe-requests';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const FOOD_NAMES = sampleFoodNames(MAX_REQUEST_PANTRY_COUNT);
const MIXED_PANTRY = createRequestItems(['rice', 'egg', 'onion', 'banana']);

function planRequests(overrides: Partial<GenerateRecipesRequest> = {}, rotationIndex = 0) {
  return planRecipeRequests(createGenerationRequest(overrides), rotationIndex);
}

describe('starred items', () => {
  it('requires every usable starred item in exactly one request', () => {
    const profileArbitrary = fc
      .record({ diet: fc.constantFrom(...DIETS), allergies: fc.subarray([...ALLERGENS], { maxLength: 3 }) })
      .map(createProfile);
    const namesArbitrary = fc.shuffledSubarray(FOOD_NAMES, { maxLength: MAX_REQUIRED_NAME_COUNT });

    fc.assert(
      fc.property(
        namesArbitrary,
        profileArbitrary,
        fc.constantFrom(null, ...MEAL_TYPES),
        fc.nat(),
        (names, profile, mealType, rotationIndex) => {
          const pantry = [...MIXED_PANTRY, ...createRequestItems(names, { starred: true })];

          const requests = planRequests({ pantry, profile, filters: { ...NO_FILTERS, mealType } }, rotationIndex);

          const expectedNames = names.filter((name) => findIngredientConflicts(name, profile).length === 0);
          expect(requests).toHaveLength(6);
          expect(requests.flatMap((request) => request.requiredNames).sort()).toEqual(expectedNames.sort());
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('never requires sweet and savoury items in one request while they fit separately', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(FOOD_NAMES, { maxLength: 5 * MAX_RECIPE_INGREDIENT_COUNT }), (names) => {
        const requests = planRequests({ pantry: createRequestItems(names, { starred: true }) });

        expect(requests.filter(({ requiredNames }) => new Set(requiredNames.map(getFlavour)).size > 1)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('requires no more items than a recipe can list when all 500 are starred', () => {
    const requests = planRequests({ pantry: createRequestItems(FOOD_NAMES, { starred: true }) });

    expect(requests.map(({ requiredNames }) => requiredNames.length)).toEqual(
      Array(6).fill(MAX_RECIPE_INGREDIENT_COUNT),
    );
  });

  it('gives each of six starred items its own request', () => {
    const pantry = createRequestItems(['banana', 'salmon', 'apple', 'leek', 'strawberry', 'pear'], { starred: true });

    expect(planRequests({ pantry }).map(({ requiredNames }) => requiredNames.length)).toEqual(Array(6).fill(1));
  });

  it('does not require two items of one category together while they can be separated', () => {
    const pantry = createRequestItems(['beef', 'leek', 'onion', 'carrot', 'spinach', 'potato', 'lamb'], {
      starred: true,
    });

    const beefRequest = planRequests({ pantry }).find(({ requiredNames }) => requiredNames.includes('beef'));

    expect(beefRequest?.requiredNames).not.toContain('lamb');
  });

  it('does not require meat together with dairy for a kosher diet', () => {
    const pantry = createRequestItems(['beef', 'leek', 'onion', 'carrot', 'spinach', 'potato', 'feta'], {
      starred: true,
    });

    const requests = planRequests({ pantry, profile: createProfile({ diet: 'kosher' }) });

    expect(requests.map(({ requiredNames }) => requiredNames)).toContainEqual(['beef']);
  });

  it.each([
    ['salmon', ['lunch', 'dinner']],
    ['lemon', ['lunch', 'dinner']],
    ['avocado', ['lunch', 'dinner']],
    ['lime juice', ['lunch', 'dinner']],
    ['cornflakes', ['breakfast', 'snack']],
    ['banana', ['breakfast', 'snack']],
    ['dark chocolate', ['breakfast', 'snack']],
    ['oats', ['breakfast', 'snack']],
    ['cocoa powder', ['breakfast', 'snack']],
    ['maple syrup', ['breakfast', 'snack']],
  ])('assigns a starred %s to one of %j', (name, expectedMealTypes) => {
    const requests = planRequests({ pantry: [...MIXED_PANTRY, createRequestItem(name, { starred: true })] });

    expect(expectedMealTypes).toContain(requests.find(({ requiredNames }) => requiredNames.includes(name))?.mealType);
  });
});

describe('pantry selection', () => {
  it('omits conflicting and non-food items, even when starred, on sale or preferred', () => {
    const pantry = [
      ...MIXED_PANTRY,
      ...createRequestItems(['peanut butter', 'bacon', 'bleach'], { starred: true, onSale: true }),
    ];
    const profile = createProfile({ diet: 'vegetarian', allergies: ['peanut'], preferred: ['bacon'] });

    expect(JSON.stringify(planRequests({ pantry, profile }))).not.toMatch(/peanut butter|bacon|bleach/);
  });

  it('orders items as expiring, on sale, seasonal, preferred, then the rest', () => {
    const pantry = [
      ...createRequestItems(['rice', 'cheddar', 'courgette']),
      createRequestItem('tofu', { onSale: true }),
      createRequestItem('egg', { isExpiringSoon: true }),
    ];

    const lastRequest = planRequests({ pantry, month: 7, profile: createProfile({ preferred: ['cheese'] }) }).at(-1);

    expect(lastRequest?.pantry.map(({ name }) => name)).toEqual(['egg', 'tofu', 'courgette', 'cheddar', 'rice']);
  });

  it('suggests each priority item to a different request', () => {
    const pantry = [createRequestItem('rice'), ...createRequestItems(['tofu', 'egg'], { onSale: true })];

    expect(planRequests({ pantry }).map(({ suggestedNames }) => suggestedNames)).toEqual([
      ['tofu'],
      ['egg'],
      [],
      [],
      [],
      [],
    ]);
  });

  it.each([
    [false, ['tofu']],
    [true, []],
  ])(
    'with noMissingItems %p, suggests %j of the preferred foods that the pantry lacks',
    (noMissingItems, expectedNames) => {
      const requests = planRequests({
        pantry: [createRequestItem('rice')],
        profile: createProfile({ preferred: ['tofu'] }),
        filters: { ...NO_FILTERS, noMissingItems },
      });

      expect(requests.flatMap(({ suggestedNames }) => suggestedNames)).toEqual(expectedNames);
    },
  );

  it('merges the amounts and stars of one name in two locations', () => {
    const [request] = planRequests({
      pantry: [
        createRequestItem('pea', { quantity: 200, unit: 'g' }),
        createRequestItem('pea', { quantity: 300, unit: 'g', starred: true }),
      ],
    });

    expect(request).toMatchObject({ pantry: [{ name: 'pea', quantity: 500, unit: 'g' }], requiredNames: ['pea'] });
  });

  it('bounds the prompt for a pantry of 500', () => {
    for (const request of planRequests({ pantry: createRequestItems(FOOD_NAMES, { quantity: 250, unit: 'g' }) })) {
      expect(request.pantry).toHaveLength(MAX_PROMPT_ITEM_COUNT);
      expect(JSON.stringify(buildRecipeMessages(request)).length).toBeLessThan(6000);
    }
  });

  it('includes the required items in the sample of a large pantry', () => {
    const pantry = FOOD_NAMES.map((name, index) => createRequestItem(name, { starred: index % 4 === 0 }));

    for (const request of planRequests({ pantry })) {
      expect(request.pantry.map(({ name }) => name)).toEqual(expect.arrayContaining(request.requiredNames));
    }
  });

  it('sends every item of a pantry of 500 within ten consecutive sets', () => {
    const pantry = createRequestItems(FOOD_NAMES);

    const requests = Array.from({ length: 10 }, (_, rotationIndex) => planRequests({ pantry }, rotationIndex)).flat();

    expect(new Set(requests.flatMap((request) => request.pantry.map(({ name }) => name))).size).toBe(pantry.length);
  });
});

describe('variety and filters', () => {
  it.each([0, 1, 2, 3])('covers all four meal types with rotationIndex %i', (rotationIndex) => {
    const requests = planRequests({ pantry: MIXED_PANTRY }, rotationIndex);

    expect(new Set(requests.map(({ mealType }) => mealType))).toEqual(new Set(MEAL_TYPES));
  });

  it('repeats no dish style within two consecutive sets', () => {
    fc.assert(
      fc.property(fc.nat(), (rotationIndex) => {
        const requests = [rotationIndex, rotationIndex + 1].flatMap((index) =>
          planRequests({ pantry: MIXED_PANTRY }, index),
        );

        expect(new Set(requests.map(({ dishStyle }) => dishStyle)).size).toBe(12);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each(MEAL_TYPES)('requires %s in six different styles under that filter', (mealType) => {
    const requests = planRequests({ pantry: MIXED_PANTRY, filters: { ...NO_FILTERS, mealType } });

    expect(requests).toMatchObject(Array(6).fill({ mealType, isMealTypeRequired: true }));
    expect(new Set(requests.map(({ dishStyle }) => dishStyle)).size).toBe(6);
  });

  it('applies the time and no-missing filters to every request', () => {
    const requests = planRequests({ filters: { maxMinutes: 15, mealType: null, noMissingItems: true } });

    expect(requests).toMatchObject(Array(6).fill({ maxMinutes: 15, maxMissingCount: 0 }));
  });
});
