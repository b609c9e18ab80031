import type { CatalogFamily } from '../ingredient';
import { ADDITIVES } from './additives';
import { BAKERY } from './bakery';
import { BAKING } from './baking';
import { CHEESES } from './cheeses';
import { CONDIMENTS } from './condiments';
import { DAIRY } from './dairy';
import { DRINKS } from './drinks';
import { EGGS } from './eggs';
import { FISH } from './fish';
import { FRUITS } from './fruits';
import { GRAINS } from './grains';
import { HERBS } from './herbs';
import { MEATS } from './meats';
import { MUSHROOMS } from './mushrooms';
import { NON_FOODS } from './non-foods';
import { NUTS } from './nuts';
import { OILS } from './oils';
import { PASTA } from './pasta';
import { PLANT_SUBSTITUTES } from './plant-substitutes';
import { POULTRY } from './poultry';
import { PREPARED_FOODS } from './prepared-foods';
import { PULSES } from './pulses';
import { SEEDS } from './seeds';
import { SHELLFISH } from './shellfish';
import { SPICES } from './spices';
import { SWEETS } from './sweets';
import { VEGETABLES } from './vegetables';

export const CATALOG_FAMILIES: readonly CatalogFamily[] = [
  ADDITIVES,
  BAKERY,
  BAKING,
  CHEESES,
  CONDIMENTS,
  DAIRY,
  DRINKS,
  EGGS,
  FISH,
  FRUITS,
  GRAINS,
  HERBS,
  MEATS,
  MUSHROOMS,
  NON_FOODS,
  NUTS,
  OILS,
  PASTA,
  PLANT_SUBSTITUTES,
  POULTRY,
  PREPARED_FOODS,
  PULSES,
  SEEDS,
  SHELLFISH,
  SPICES,
  SWEETS,
  VEGETABLES,
];
