import type { Amount, Unit } from '../amount';
import { addAmounts, subtractAmounts } from '../amount-arithmetic';

function createAmount(quantity: number | null, unit: Unit | null = null) {
  return { quantity, unit };
}

describe('addAmounts', () => {
  it.each([
    [createAmount(1), createAmount(2), createAmount(3)],
    [createAmount(500, 'g'), createAmount(1, 'kg'), createAmount(1.5, 'kg')],
    [createAmount(200, 'g'), createAmount(0.5, 'kg'), createAmount(700, 'g')],
    [createAmount(9000, 'g'), createAmount(2000, 'g'), createAmount(11000, 'g')],
    [createAmount(0.1, 'l'), createAmount(0.2, 'l'), createAmount(0.3, 'l')],
    [createAmount(1, 'lb'), createAmount(4, 'oz'), createAmount(1.25, 'lb')],
    [createAmount(1, 'lb'), createAmount(100, 'g'), createAmount(553.59237, 'g')],
    [createAmount(null), createAmount(2, 'can'), createAmount(2, 'can')],
    [createAmount(200, 'g'), createAmount(1, 'cup'), null],
    [createAmount(2), createAmount(1, 'kg'), null],
  ])('adds %j and %j to %j in either order', (first, second, expectedSum) => {
    expect(addAmounts(first, second)).toEqual(expectedSum);
    expect(addAmounts(second, first)).toEqual(expectedSum);
  });
});

describe('subtractAmounts', () => {
  it.each([
    [createAmount(6), createAmount(2), createAmount(4)],
    [createAmount(1, 'kg'), createAmount(300, 'g'), createAmount(0.7, 'kg')],
    [createAmount(1), createAmount(4), createAmount(0)],
    [createAmount(null), createAmount(1), null],
    [createAmount(1), createAmount(null), null],
    [createAmount(200, 'g'), createAmount(1, 'cup'), null],
  ])('reduces %j by %j to %j', (minuend, subtrahend, expectedRemainder) => {
    expect(subtractAmounts(minuend, subtrahend)).toEqual(expectedRemainder);
  });

  it.each([[[0.7, 0.3]], [[1 / 3, 1 / 3, 1 / 3]]])('leaves exactly 0 of 1 l after subtracting %j', (quantities) => {
    const remainder = quantities.reduce<Amount | null>(
      (minuend, quantity) => minuend && subtractAmounts(minuend, createAmount(quantity, 'l')),
      createAmount(1, 'l'),
    );

    expect(remainder).toEqual(createAmount(0, 'l'));
  });
});
