import { isZero, ONE, type Exact } from '../../numbers/exact';
import { plusPct } from '../../numbers/percent';
import { isBareNumber, readAmount, type Amount } from './amounts';
import { explainTotal, type Charged, type Discount, type Proof, type Sum } from './arithmetic';
import type { Conventions } from '../conventions';
import type { Item } from '../rows/items';
import { product, wholeOf } from '../packs/pack';
import { tradeSize } from '../packs/pricedSize';
import type { StatedPack } from '../packs/statedPack';

/** A line's figures, and how they add up. */
export interface Charge {
  role: 'price' | 'item_price';
  price: Amount | null;
  /** How many units the price is for, where a column says "per 100". */
  per: Exact;
  quantity: Exact | null;
  total: Exact | null;
  /** Null where there is nothing to check the price against, or where the check fails. */
  proof: Proof | null;
  disagrees: boolean;
}

/** A photo often loses a lone digit. The total shows which it was, if the price is right. */
function lostQuantity(price: Amount | null, total: Amount | null): Exact | null {
  const times = price && total && !isZero(price.value) ? total.value.div(price.value) : null;
  return times?.d === 1n && times.n > 0n && times.n < 10n ? times : null;
}

function multipliersOf(counts: Exact[], weights: Exact[], pack: StatedPack): Sum['multipliers'] {
  const as = (charged: Charged, values: Exact[], times = ONE): Sum['multipliers'] =>
    values.map((value) => [charged, value.mul(times)]);
  const plain = [...as('quantity', counts), ...as('weight', weights)];
  if (!pack || pack === 'unclear') return plain;
  const contents = tradeSize(wholeOf(pack)).qty;
  return [
    ...plain,
    ...as('items', counts, product(pack.counts)),
    ...as('contents', counts, contents),
  ];
}

export function readCharge(
  { cells, confidence }: Item,
  { mark }: Conventions,
  pack: StatedPack,
  discount: Discount | null,
): Charge {
  const isPhoto = confidence !== null;
  // On a photo a comma passes for a point, so the total settles what `7.556` is.
  const readings = (cell: string): Exact[] => {
    const amount = readAmount(cell, isPhoto ? null : mark);
    return amount ? [amount.value, ...(amount.otherwise ? [amount.otherwise] : [])] : [];
  };
  const prices = (['price', 'item_price'] as const).flatMap((role) => {
    const price = readAmount(cells[role], mark);
    return price ? [{ role, price }] : [];
  });
  const first = prices[0] ?? { role: 'price' as const, price: null };
  const total = readAmount(cells.total, mark);
  const stated = isBareNumber(cells.order_unit) ? readings(cells.order_unit).at(-1) : null;
  const per = stated?.gte(1) && stated.lte(1000) ? stated : ONE;
  const lost = isPhoto && !/\d/.test(cells.quantity) ? lostQuantity(first.price, total) : null;
  const counts = lost ? [lost] : readings(cells.quantity);
  const weights = readings(cells.weight);
  const figures = { per, quantity: counts[0] ?? weights[0] ?? null, total: total?.value ?? null };
  if (!total) return { ...first, ...figures, proof: null, disagrees: false };

  const vat = readAmount(cells.vat, mark)?.value.abs();
  const gross = total.value.abs();
  const netTotals = vat ? [gross, gross.div(plusPct(vat)), gross.sub(vat)] : [gross];
  const multipliers = multipliersOf(
    counts.map((count) => count.div(per)),
    weights,
    pack,
  );
  for (const { role, price } of prices) {
    const proof = explainTotal({ price, multipliers, netTotals }, discount, isPhoto);
    if (!proof) continue;
    const isCounted = proof.charged === 'quantity' || proof.charged === 'weight';
    const quantity = isCounted ? proof.multiplier.mul(per) : figures.quantity;
    return { role, price, ...figures, quantity, proof, disagrees: false };
  }
  return {
    ...first,
    ...figures,
    proof: null,
    disagrees: prices.length > 0 && multipliers.length > 0,
  };
}
