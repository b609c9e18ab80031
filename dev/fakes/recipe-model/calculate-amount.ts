import { calculateWeight } from '@domain/nutrition/calculate-weight';
import type { UnitSystem } from '@domain/profile/profile';
import type { KnownAmount } from '@domain/quantities/amount';
import { convertQuantity, isMetricUnit } from '@domain/quantities/convert-quantity';
import { getDisplayAmount } from '@domain/quantities/get-display-amount';
import type { Food } from './describe-food';
import type { Slot } from './dish-template';

/** A dish still works with this share of an essential food. With less, the rest must be bought. */
const MIN_ESSENTIAL_SHARE = 0.6;
/** Smaller pieces, such as berries, are weighed even if the pantry counts them: "1 blueberry" means a punnet. */
const MIN_COUNTED_PIECE_GRAMS = 25;

function roundAmount({ quantity, unit }: KnownAmount): KnownAmount {
  let increment = quantity < 0.7 && unit !== 'clove' ? 0.5 : 1;
  if (isMetricUnit(unit)) increment = quantity < 50 ? 5 : 10;
  return { quantity: Math.max(1, Math.round(quantity / increment)) * increment, unit };
}

/** Restates a weight in the pantry's pieces or cans, so that cooking the recipe can reduce the stock. */
function convertToStockUnit(amount: KnownAmount, { name, stock }: Food): KnownAmount {
  if (!stock?.quantity || amount.unit !== 'g' || (stock.unit !== null && stock.unit !== 'can')) return amount;
  const pieceGrams = calculateWeight({ name, qty: 1, unit: stock.unit });
  if (pieceGrams === null || pieceGrams < MIN_COUNTED_PIECE_GRAMS || pieceGrams > amount.quantity * 2) return amount;
  return { quantity: amount.quantity / pieceGrams, unit: stock.unit };
}

function limitToStock(amount: KnownAmount, { stock }: Food, minShare: number): KnownAmount {
  if (!stock?.quantity) return amount;
  const stockShare = (convertQuantity(stock.quantity, stock.unit, amount.unit) ?? Infinity) / amount.quantity;
  return stockShare < 1 && stockShare >= minShare ? { quantity: stock.quantity, unit: stock.unit } : amount;
}

/** Returns `factor` portions of `food`, rounded for the kitchen. `slot` is undefined for an accompaniment. */
export function calculateAmount(food: Food, slot: Slot | undefined, factor: number, units: UnitSystem): KnownAmount {
  const [quantity, unit = null] = slot?.portion ?? food.portion;
  const exactAmount = convertToStockUnit({ quantity: quantity * (slot?.scale ?? 1) * factor, unit }, food);
  const amount = getDisplayAmount(roundAmount(exactAmount), units);
  return limitToStock(amount, food, slot?.fallbacks ? MIN_ESSENTIAL_SHARE : 0);
}
