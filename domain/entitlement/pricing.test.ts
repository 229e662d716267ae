import {getSavingPercent} from './pricing';

test.each([
  [19.99, 2.99, 44],
  [3000, 300, 16],
  [36, 3, null],
  [40, 3, null],
  [null, 3, null],
  [20, null, null],
])(
  'a yearly price of %p against a monthly price of %p saves %p percent',
  (yearlyPrice, monthlyPrice, expected) => {
    const yearly = {id: 'yearly', price: yearlyPrice};

    expect(
      getSavingPercent(yearly, [yearly, {id: 'monthly', price: monthlyPrice}]),
    ).toBe(expected);
  },
);
