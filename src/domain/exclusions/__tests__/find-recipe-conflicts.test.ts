import type { Restrictions } from '@domain/profile/profile';
import { calculateDietTags } from '../calculate-diet-tags';
import { findRecipeConflicts } from '../find-recipe-conflicts';
import type { RecipeText } from '../find-unlisted-foods';

const STRICT_RESTRICTIONS: Partial<Restrictions> = { diet: 'vegan', allergies: ['gluten', 'peanut', 'tree_nut'] };

function createRecipeText(title: string, names: string, step = 'Serve.') {
  return { title, ingredients: names.split(', ').map((name) => ({ name, qty: null, unit: null })), steps: [step] };
}

function listConflictNames(recipe: RecipeText, restrictions: Partial<Restrictions>) {
  const conflicts = findRecipeConflicts(recipe, { diet: 'none', allergies: [], dislikes: [], ...restrictions });
  return [...new Set(conflicts.map((conflict) => conflict.ingredientName))];
}

describe('findRecipeConflicts', () => {
  it('reports a listed ingredient once', () => {
    const recipe = createRecipeText('Peanut butter rice', 'rice, peanut butter', 'Stir in the peanut butter.');

    expect(findRecipeConflicts(recipe, { diet: 'none', allergies: ['peanut'], dislikes: [] })).toEqual([
      { kind: 'allergy', ingredientName: 'peanut butter', restriction: 'peanut' },
    ]);
  });

  it.each([
    ['rice', 'Top with chopped peanuts.', 'peanuts'],
    ['tomato', 'Serve on hot toast.', 'toast'],
    ['tomato', 'Serve in wraps.', 'wraps'],
    ['tomato', 'Stir in the cream until smooth.', 'cream'],
    ['potato', 'Shape on a floured board.', 'floured'],
    ['butter beans', 'Fry in butter.', 'butter'],
    ['sunflower seed butter', 'Melt the butter.', 'butter'],
    ['coconut milk', 'Add some cow’s milk.', 'cows milk'],
    ['gluten-free flour', 'Dust with wheat flour.', 'wheat flour'],
    ['soya cheese', 'Top with parmesan.', 'parmesan'],
    ['rice', 'If not vegan sprinkle cheese on top.', 'cheese'],
    ['banana', 'Crumble the cookies on top.', 'cookies'],
    ['rice', 'Add a drop of bleach.', 'bleach'],
  ])('with only %s listed, excludes the step "%s"', (names, step, expected) => {
    expect(listConflictNames(createRecipeText('Supper', names, step), STRICT_RESTRICTIONS)).toEqual([expected]);
  });

  it.each([
    ['coconut milk', 'Add the milk.'],
    ['gluten-free spaghetti', 'Drain the pasta, keeping some pasta water.'],
    ['nut-free vegan butter, sugar', 'Cream the butter and sugar until creamy.'],
    ['soya yoghurt', 'Spoon over the yogurt.'],
    ['gluten-free bread', 'Pile onto the toast.'],
    ['tamari', 'Add the soy sauce.'],
    ['pumpkin seeds', 'Toast the seeds until nutty, then roll and chop them.'],
    ['potato', 'Wrap in foil and put in a loaf tin lined with parchment.'],
    ['potato, onion', 'Top the mashed potatoes with the fried onions.'],
    ['tomato', 'Serve with gluten-free bread.'],
  ])('with %s listed, allows the step "%s"', (names, step) => {
    expect(listConflictNames(createRecipeText('Supper', names, step), STRICT_RESTRICTIONS)).toEqual([]);
  });

  it.each([
    ['Peanut rice', 'rice', 'peanut'],
    ['Pesto potatoes', 'potato, basil', 'pesto'],
    ['Pecan pie', 'gluten-free flour', 'pecan'],
    ['Tomato soup with dumplings', 'tomato, ginger', 'dumplings'],
    ['Cookie smoothie', 'banana', 'cookie'],
    ['Bean wraps', 'black beans', 'wraps'],
    ['Egg fried rice', 'rice', 'egg'],
  ])('excludes the title "%s" with only %s listed', (title, names, expected) => {
    expect(listConflictNames(createRecipeText(title, names), STRICT_RESTRICTIONS)).toEqual([expected]);
  });

  it.each([
    ['Vegan pancakes', 'rice flour, soya milk', 'Flip the pancakes.'],
    ['Banana bread', 'banana, gluten-free flour', 'Cool the bread.'],
    ['Bean burgers with salsa', 'black beans', 'Fry the burgers.'],
    ['Mushroom risotto', 'mushrooms, arborio rice', 'Stir the risotto.'],
    ['Lentil shepherd’s pie', 'lentils, potatoes', 'Bake the pie.'],
    ['Cauliflower steaks', 'cauliflower', 'Turn the steaks.'],
  ])('allows mentions of the output of "%s"', (title, names, step) => {
    expect(listConflictNames(createRecipeText(title, names, step), STRICT_RESTRICTIONS)).toEqual([]);
  });

  it('matches an unresolved allergy in a step by whole word', () => {
    const recipe = createRecipeText('Rice', 'rice', 'Top with Zorblax.');

    expect(listConflictNames(recipe, { allergies: ['zorblax', 'zorb'] })).toEqual(['zorblax']);
  });

  it.each([
    ['chicken, butter', 'Fry.'],
    ['chicken', 'Fry in butter.'],
  ])('excludes meat with dairy for kosher: %s, "%s"', (names, step) => {
    expect(listConflictNames(createRecipeText('Supper', names, step), { diet: 'kosher' })).toEqual(['butter']);
  });

  it.each(['salmon, butter', 'chicken, coconut milk'])('allows %s for kosher', (names) => {
    expect(listConflictNames(createRecipeText('Supper', names), { diet: 'kosher' })).toEqual([]);
  });
});

describe('calculateDietTags', () => {
  it('returns every diet that the recipe fits', () => {
    expect(calculateDietTags(createRecipeText('Omelette', 'eggs, butter'))).toEqual([
      'vegetarian',
      'pescatarian',
      'gluten_free',
      'keto',
      'halal',
      'kosher',
    ]);
  });

  it('counts foods that only a step mentions', () => {
    expect(calculateDietTags(createRecipeText('Rice', 'rice', 'Drizzle with honey.'))).not.toContain('vegan');
  });

  it('returns no diets when an ingredient is unknown', () => {
    expect(calculateDietTags(createRecipeText('Rice', 'rice, zorblax'))).toEqual([]);
  });
});
