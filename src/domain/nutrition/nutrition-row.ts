import type { Unit } from '@domain/quantities/amount';

/** The edible grams in one of each measure. `piece` is a count without a unit; `cup` serves every volume. */
export type PortionWeights = Readonly<Partial<Record<Unit | 'piece', number>>>;

/** One food of USDA Standard Reference 28. Energy and nutrients are per 100 g. */
export type NutritionRow = readonly [
  catalogName: string,
  usdaId: string,
  kcal: number,
  proteinGrams: number,
  carbohydrateGrams: number,
  fatGrams: number,
  portionWeights: PortionWeights,
];
