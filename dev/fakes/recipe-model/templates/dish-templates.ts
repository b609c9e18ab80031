import type { DishTemplate } from '../dish-template';
import { BREAD_DISHES } from './bread-dishes';
import { DESSERTS } from './desserts';
import { EGG_DISHES } from './egg-dishes';
import { OVEN_DISHES } from './oven-dishes';
import { PAN_DISHES } from './pan-dishes';
import { PASTA_AND_RICE_DISHES } from './pasta-and-rice-dishes';
import { SALADS } from './salads';
import { SAVOURY_SNACKS } from './savoury-snacks';
import { SOUPS } from './soups';
import { STEWS } from './stews';
import { SWEET_BREAKFASTS } from './sweet-breakfasts';

export const DISH_TEMPLATES: readonly DishTemplate[] = [
  ...BREAD_DISHES,
  ...DESSERTS,
  ...EGG_DISHES,
  ...OVEN_DISHES,
  ...PAN_DISHES,
  ...PASTA_AND_RICE_DISHES,
  ...SALADS,
  ...SAVOURY_SNACKS,
  ...SOUPS,
  ...STEWS,
  ...SWEET_BREAKFASTS,
];
