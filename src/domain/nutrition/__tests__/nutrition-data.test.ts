import { resolveIngredient } from '@domain/ingredients/resolve-ingredient';
import { ANIMAL_FOOD_ROWS } from '../data/animal-foods';
import { PRODUCE_ROWS } from '../data/produce';
import { REPRESENTATIVE_PARENTS } from '../data/representative-parents';
import { COOKED_ROWS, DRIED_ROWS, TINNED_ROWS } from '../data/state-variants';
import { STORE_CUPBOARD_ROWS } from '../data/store-cupboard';

const DEFAULT_ROWS = [...PRODUCE_ROWS, ...ANIMAL_FOOD_ROWS, ...STORE_CUPBOARD_ROWS];
const TABLES = [DEFAULT_ROWS, DRIED_ROWS, COOKED_ROWS, TINNED_ROWS];

describe('nutrition data', () => {
  it('covers at least 400 distinct USDA foods', () => {
    expect(new Set(DEFAULT_ROWS.map(([, usdaId]) => usdaId)).size).toBeGreaterThanOrEqual(400);
  });

  it('keys every row by a canonical catalog name', () => {
    expect(TABLES.flat().filter(([name]) => resolveIngredient(name)?.name !== name)).toEqual([]);
  });

  it('has no duplicate name within a table', () => {
    expect(TABLES.map((rows) => new Set(rows.map(([name]) => name)).size)).toEqual(TABLES.map((rows) => rows.length));
  });

  it('has a row for every representative parent', () => {
    const names = new Set(DEFAULT_ROWS.map(([name]) => name));

    expect([...REPRESENTATIVE_PARENTS].filter((name) => !names.has(name))).toEqual([]);
  });
});
