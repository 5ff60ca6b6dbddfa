import { findPricedMeasure } from '../packs/basis';
import { headingIncludesVat } from '../figures/vat';
import { anyOf, squash } from '../words';

const CASE = new RegExp(
  anyOf(
    'case ^cs cs$ pack box carton coll[io] doos verpak karton gebinde kiste colis caja envase vp?e$',
  ),
);
const ITEM = new RegExp(
  anyOf('each split piece item bottle stuk stuck stk fles flasche bouteille pieza'),
);
const UNIT = /unit|eenh|einzel|einheit|unidad|^pu/;
const NET = /net|your|discounted|remise/;
const NEW = /new|nieuw|neu|nouveau|nuevo|current/;

export function isCasePrice(header: string): boolean {
  return CASE.test(squash(header));
}

export function isItemPrice(header: string): boolean {
  return ITEM.test(squash(header));
}

/** "Unit price" is for whatever the quantity counts, which may well be a case. */
export function isUnitPrice(header: string): boolean {
  return UNIT.test(squash(header));
}

export interface PriceColumns<C> {
  price?: C;
  itemPrice?: C;
  /** The net price was taken from beside a gross one. */
  isAfterDiscount: boolean;
  /** Several columns could be the price. */
  areRivals: boolean;
}

/** Of several prices, takes what the kitchen pays: without VAT, net, and for the whole case. */
export function choosePrices<C extends { header: string }>(candidates: C[]): PriceColumns<C> {
  const prefer = (columns: C[], wanted: (header: string) => boolean): C[] => {
    const kept = columns.filter(({ header }) => wanted(header));
    return kept.length > 0 ? kept : columns;
  };
  const isPerPart = (header: string): boolean =>
    !isCasePrice(header) && (isItemPrice(header) || isUnitPrice(header));

  const withoutVat = prefer(candidates, (header) => !headingIncludesVat(header));
  const perPack = prefer(
    prefer(withoutVat, (header) => !findPricedMeasure(header)),
    isCasePrice,
  );
  const net = prefer(perPack, (header) => NET.test(squash(header)));
  const [price, ...rivals] = prefer(net, (header) => NEW.test(squash(header)));
  return {
    price,
    itemPrice: withoutVat.find(
      (column) =>
        !perPack.includes(column) && (findPricedMeasure(column.header) ?? isPerPart(column.header)),
    ),
    isAfterDiscount: net.length < perPack.length,
    areRivals: rivals.length > 0,
  };
}
