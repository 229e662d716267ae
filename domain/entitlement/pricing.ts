import type {Product} from '../../models/entitlement';

const MONTHS_BY_PLAN = {monthly: 1, yearly: 12};

export const getPricePerMonth = ({id, price}: Product): number | null =>
  price === null ? null : price / MONTHS_BY_PLAN[id];

/** Against the monthly plan, rounded down so that it never overstates. Null without a saving. */
export const getSavingPercent = (
  product: Product,
  products: Product[],
): number | null => {
  const pricePerMonth = getPricePerMonth(product);
  const monthlyPrice = products.find(({id}) => id === 'monthly')?.price;
  if (!pricePerMonth || !monthlyPrice) {
    return null;
  }
  const percent = Math.floor(100 - (100 * pricePerMonth) / monthlyPrice);
  return percent > 0 ? percent : null;
};
