/** Distributes `values` over `groupCount` groups in turn. Groups are empty when there are too few values. */
export function distributeValues<Value>(values: readonly Value[], groupCount: number): Value[][] {
  return Array.from({ length: groupCount }, (_, groupIndex) =>
    values.filter((_, valueIndex) => valueIndex % groupCount === groupIndex),
  );
}

/** Returns the element at `index` modulo the length of `values`. */
export function getCyclicElement<Value>(values: readonly Value[], index: number): Value {
  const value = values[index % values.length];
  if (value === undefined) throw new RangeError(`No element for index ${index} in ${values.length} values`);
  return value;
}
