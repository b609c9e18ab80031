import { convert, type Mass, type Volume } from 'convert';
import type { Unit } from './amount';
import { removeFloatingPointError } from './rounding';

const MASS_UNITS: Partial<Record<Unit, Mass>> = { g: 'gram', kg: 'kilogram', oz: 'ounce', lb: 'pound' };

const VOLUME_UNITS: Partial<Record<Unit, Volume>> = {
  ml: 'milliliter',
  l: 'liter',
  tsp: 'US teaspoon',
  tbsp: 'US tablespoon',
  // `convert` defines 'cup' as the US customary cup of 236.6 ml.
  cup: 'cup',
  fl_oz: 'US fluid ounce',
  pint: 'US liquid pint',
  quart: 'US liquid quart',
  gallon: 'US liquid gallon',
};

export function isMassUnit(unit: Unit | null): boolean {
  return unit !== null && unit in MASS_UNITS;
}

/** Returns true for a mass or a volume, and false for a count or a countable unit such as 'can'. */
export function isConvertibleUnit(unit: Unit | null): boolean {
  return unit !== null && (unit in MASS_UNITS || unit in VOLUME_UNITS);
}

export function isMetricUnit(unit: Unit | null): boolean {
  return unit === 'g' || unit === 'kg' || unit === 'ml' || unit === 'l';
}

/** Returns null unless both units are masses, both are volumes, or they are equal. A null unit is a count. */
export function convertQuantity(quantity: number, fromUnit: Unit | null, toUnit: Unit | null): number | null {
  if (fromUnit === toUnit) return quantity;
  if (fromUnit === null || toUnit === null) return null;

  const [fromMass, toMass] = [MASS_UNITS[fromUnit], MASS_UNITS[toUnit]];
  if (fromMass && toMass) return removeFloatingPointError(convert(quantity, fromMass).to(toMass));

  const [fromVolume, toVolume] = [VOLUME_UNITS[fromUnit], VOLUME_UNITS[toUnit]];
  if (fromVolume && toVolume) return removeFloatingPointError(convert(quantity, fromVolume).to(toVolume));

  return null;
}
