import type { Restrictions } from '@domain/profile/profile';
import { findIngredientConflicts } from '../find-ingredient-conflicts';

function listConflictKinds(name: string, restrictions: Partial<Restrictions>) {
  return findIngredientConflicts(name, { diet: 'none', allergies: [], dislikes: [], ...restrictions }).map(
    (conflict) => conflict.kind,
  );
}

describe('allergies', () => {
  it('reports the name and the stored restriction', () => {
    expect(findIngredientConflicts('Peanut Butter', { diet: 'none', allergies: ['peanut'], dislikes: [] })).toEqual([
      { kind: 'allergy', ingredientName: 'Peanut Butter', restriction: 'peanut' },
    ]);
  });

  it.each([
    ['groundnut oil', 'peanut'],
    ['tahini', 'sesame'],
    ['soy sauce', 'gluten'],
    ['soy sauce', 'soy'],
    ['marzipan', 'tree_nut'],
    ['panko', 'gluten'],
    ['gouda', 'milk'],
    ['pesto', 'tree_nut'],
    ['Worcestershire sauce', 'fish'],
    ['mayonnaise', 'egg'],
    ['vegetable stock', 'celery'],
    ['piccalilli', 'mustard'],
    ['E223', 'sulphite'],
    ['lupini beans', 'lupin'],
    ['oyster sauce', 'mollusc'],
    ['Thai green curry paste', 'crustacean'],
    ['breaded cod', 'gluten'],
    ['oil or butter', 'milk'],
    ['almond milk chocolate', 'milk'],
    ['duck eggs free range', 'egg'],
  ])('excludes %s for the allergen %s', (name, allergy) => {
    expect(listConflictKinds(name, { allergies: [allergy] })).toEqual(['allergy']);
  });

  it.each([
    ['eggplant', 'egg'],
    ['nutmeg', 'tree_nut'],
    ['coconut milk', 'milk'],
    ['butter beans', 'milk'],
    ['buckwheat', 'gluten'],
    ['water chestnuts', 'tree_nut'],
    ['oyster mushrooms', 'mollusc'],
    ['cream of tartar', 'milk'],
    ['rice noodles', 'gluten'],
    ['walnut', 'almond'],
  ])('allows %s for %s', (name, allergy) => {
    expect(listConflictKinds(name, { allergies: [allergy] })).toEqual([]);
  });

  it.each([
    ['gingerbread', 'ginger'],
    ['teriyaki sauce', 'ginger'],
    ['soy sauce', 'wheat'],
    ['cashews', 'nuts'],
    ['peanuts', 'nuts'],
    ['mussels', 'shellfish'],
    ['ghee', 'dairy'],
    ['white fish', 'cod'],
    ['mayonnaise', 'egg white'],
    ['satay sauce', 'peanut butter'],
    ['kiwi', 'kiwi sometimes'],
  ])('excludes %s for the typed allergy %s', (name, allergy) => {
    expect(listConflictKinds(name, { allergies: [allergy] })).toEqual(['allergy']);
  });
});

describe('qualifiers', () => {
  it.each([
    ['gluten-free pasta', 'gluten'],
    ['gluten-free pasta', 'wheat'],
    ['pasta (gluten free)', 'gluten'],
    ['gluten-free, dairy-free cake', 'gluten'],
    ['vegan butter', 'milk'],
    ['vegan cheese sauce', 'milk'],
    ['dairy-free milk chocolate', 'milk'],
    ['pesto, no nuts', 'tree_nut'],
    ['egg-free mayonnaise', 'egg'],
  ])('allows %s for %s', (name, allergy) => {
    expect(listConflictKinds(name, { allergies: [allergy] })).toEqual([]);
  });

  it.each([
    ['lactose-free milk', 'milk'],
    ['wheat-free bread', 'gluten'],
    ['gluten-free soy sauce', 'soy'],
    ['dairy-free pesto', 'tree_nut'],
    ['vegan pepperoni', 'soy'],
    ['dairy-free brie', 'tree_nut'],
    ['nut-free almond cake', 'tree_nut'],
    ['nut-free satay sauce', 'peanut'],
    ['vegan butter or ghee', 'milk'],
    ['vegan butter', 'tree_nut'],
    ['butter or vegan butter', 'milk'],
    ['milk (or dairy-free)', 'milk'],
    ['gluten-free pasta with breadcrumbs', 'gluten'],
    ['pasta (gluten-free if needed)', 'gluten'],
    ['non-vegan cheese', 'milk'],
    ['vegan or regular cheese', 'milk'],
    ['preferably gluten-free pasta', 'gluten'],
  ])('excludes %s for %s', (name, allergy) => {
    expect(listConflictKinds(name, { allergies: [allergy] })).toEqual(['allergy']);
  });
});

describe('diets', () => {
  it.each([
    ['gelatine', 'vegetarian'],
    ['parmesan', 'vegetarian'],
    ['carmine', 'vegetarian'],
    ['honey', 'vegan'],
    ['chicken stock', 'pescatarian'],
    ['oats', 'gluten_free'],
    ['whey powder', 'dairy_free'],
    ['potato', 'keto'],
    ['lentils', 'keto'],
    ['maple syrup', 'keto'],
    ['lard', 'halal'],
    ['mirin', 'halal'],
    ['marshmallows', 'halal'],
    ['halal bacon', 'halal'],
    ['black pudding', 'kosher'],
    ['monkfish', 'kosher'],
    ['prawns', 'kosher'],
    ['cheeseburger', 'kosher'],
  ] as const)('excludes %s for %s', (name, diet) => {
    expect(listConflictKinds(name, { diet })).toEqual(['diet']);
  });

  it.each([
    ['bacon', 'none'],
    ['beef tomato', 'vegetarian'],
    ['vegetarian parmesan', 'vegetarian'],
    ['vegan chicken stock', 'vegan'],
    ['artichoke hearts', 'vegan'],
    ['tuna steak', 'pescatarian'],
    ['cod loin fillets', 'pescatarian'],
    ['0% fat yogurt', 'vegetarian'],
    ['almond flour', 'keto'],
    ['cauliflower rice', 'keto'],
    ['halal gelatine', 'halal'],
    ['red wine vinegar', 'halal'],
    ['turkey bacon', 'halal'],
    ['salmon', 'kosher'],
  ] as const)('allows %s for %s', (name, diet) => {
    expect(listConflictKinds(name, { diet })).toEqual([]);
  });
});

describe('dislikes', () => {
  it.each([
    ['passata', 'tomato'],
    ['ketchup', 'tomato'],
    ['cherry tomatoes', 'Tomatoes'],
    ['cilantro', 'coriander'],
    ['shiitake', 'mushroom'],
    ['sugar-free ketchup', 'tomato'],
    ['Smoked Cheeses', 'smoked cheese'],
    ['pickled zorblaxes', 'zorblax'],
    ['豆腐', '豆腐'],
  ])('excludes %s for %s', (name, dislike) => {
    expect(listConflictKinds(name, { dislikes: [dislike] })).toEqual(['dislike']);
  });

  it.each([
    ['pear', 'pea'],
    ['chickpeas', 'pea'],
    ['pineapple', 'apple'],
    ['cheddar', 'blue cheese'],
    ['cheddar', 'smoked cheese'],
    ['olive oil', 'olive'],
    ['zorblaxian rice', 'zorblax'],
    ['rice', '.*'],
    ['rice', 'constructor'],
  ])('allows %s for %s', (name, dislike) => {
    expect(listConflictKinds(name, { dislikes: [dislike] })).toEqual([]);
  });
});

describe('unknown names and non-foods', () => {
  it.each([
    'zorblax',
    'zorblax rice',
    'whole or almond milk',
    'cow’s or oat milk',
    'plain or gluten-free flour',
    '花生',
    'powder',
    '',
  ])('reports "%s" as unknown when an allergy is set', (name) => {
    expect(listConflictKinds(name, { allergies: ['lupin'] })).toEqual(['unknown']);
  });

  it('reports an unknown name when a diet is set', () => {
    expect(listConflictKinds('zorblax', { diet: 'vegan' })).toEqual(['unknown']);
  });

  it('allows an unknown name when only dislikes are set', () => {
    expect(listConflictKinds('zorblax', { dislikes: ['tomato'] })).toEqual([]);
  });

  it('reports a non-food when no restriction is set', () => {
    expect(listConflictKinds('bleach', {})).toEqual(['non_food']);
  });
});
