import { distinct } from '../../collections';
import type { ColumnRole } from '../reading';
import { TAX } from '../figures/vat';
import { remembered } from '../remembered';
import { anyOf, editDistance, squash } from '../words';

/** `article` and `unit` depend on what stands under them. `other` is known, and of no use. */
export type Heading = Exclude<ColumnRole, 'item_price'> | 'article' | 'barcode' | 'unit' | 'other';

const LONGEST_HEADING = 60;
const ARTICLE = anyOf(`art article articles artikel artikelen articulo articulos item items itm prod
  product products producten produkt produit produits producto productos goods ware`);
const NUMBER = anyOf('n no nr num number nummer numero # id code cod codigo ref reference');
const OWNER = anyOf('supplier vendor our stock order bestel bestell cat catalog catalogue dist');
const QUANTITY = anyOf(
  'qty quantity qnty quant qte quantite aantal aant menge anzahl anz cant cantidad hoeveelheid',
);
const CASE = anyOf('case cs pack box carton ctn colli collo doos kist karton colis caja ve vpe');
const MONEY = anyOf(String.raw`[€£$] eur euro euros gbp usd chf`);

const whole = (words: string): RegExp => new RegExp(`^${anyOf(words)}$`);
const within = (words: string): RegExp => new RegExp(anyOf(words));

/** Tried in order against a squashed heading. */
const RULES: [Heading, RegExp][] = [
  [
    'order_unit',
    whole(`(?:supplier)?(?:price|pricing|order|ordering|sales?|selling|billing)(?:unit|uom|basis)
      (?:priced?|sold|prijs)(?:per|by|as) per perlb unitofsale catchweight preis(?:je|pro|per)
      (?:prijs|bestel|verkoop)eenheid (?:preis|bestell|verkaufs)einheit pe prixpar preciopor
      unitede(?:commande|vente|facturation|prix) unite(?:commande|vente|cde|fact) uv uf vendupar
      unidad(?:de)?(?:venta|pedido|precio)`),
  ],
  [
    'other',
    within(`advies consument retail ^rrp ^m?srp ^uvp ^pvc conseille empf recomendado recommended
      previous ^old ^last ^oude vorige ancien ^alter anterior change verschil pricelist prijslijst
      preisliste date$ ^date datum fecha group groep gruppe categor kategor famil customer klant
      client ^(?:mfr|mfg|manufacturer) ^invoice(?:n|#|$) ^factuurn ^rechnungsn ^min(?:imum|order|dest)
      ^moq instock voorraad onhand ^(?:brand|merk|marke|marque|marca|supplier|vendor)(?:name|naam)?$
      ^(?:pos|position|line|ln|lineno|regel|ligne|#|currency|valuta|wahrung|devise|moneda)$
      ^(?:deposit|statiegeld|pfand|consigne|origin|herkomst|origine|lot|lote|batch)$`),
  ],
  ['barcode', whole('(?:code)?(?:ean|gtin|upc)(?:13|code|nr)? barcode')],
  [
    'vat',
    whole(`(?:%|taux|tauxde|tx|tipo|tipode|code)?${TAX}(?:rate|code|satz|tarief|perc|percentage|pct|in)?%?
      ${TAX}(?:amount|amt|bedrag|betrag|${MONEY}) (?:montant|importe|total)${TAX}`),
  ],
  [
    'discount',
    whole(
      `(?:%|line|montant|tauxde)?(?:discount|disc|korting|kort|rabatt?|rab|nachlass|remise|rem|descuento|dto|dcto)(?:amount|pct|percent|percentage|rate|in)?(?:%.*|${MONEY})? %desc desc%`,
    ),
  ],
  [
    'weight',
    whole(
      '(?:net|netto|total|tot|catch|actual)?(?:weight|wt|wgt|gewicht|poids|peso)(?:net|neto)?(?:in|en)?(?:kg|lbs?|g)? kg kilos lbs',
    ),
  ],
  [
    'total',
    within(
      `^tota+l(?!${QUANTITY}) total(?:ht|ttc|${MONEY})?$ subtota ^(?:line|regel)tota amount ^amt bedrag betrag gesamt summe montant ^mt(?:ht|ttc) importe ^ext(?:en|price|cost|$|amt) ^(?:line|net|goods)?value ^(?:netto|waren)?wert$ ^gpreis`,
    ),
  ],
  [
    'price',
    within(`price prijs prijzen preis prix precio ^tarif cost ^pu(?:net|brut)?(?:ht|ttc)?${MONEY}?$ ^punit
      ^pvp ^rate$ ^(?:ek|ep)(?:netto)?$ ^(?:${CASE}|each|split|unit)?${MONEY}(?:per|je|pro)?(?:${CASE}|kg|lb|l|ltr|st|stk|ud|unit|100g)?$`),
  ],
  ['total', whole(`(?:net|nett|netto|neto)(?:ht|${MONEY})?`)],
  [
    'pack_count',
    whole(`(?:${QUANTITY}|units?|items|pieces|pcs|(?:aantal)?(?:stuks|eenheden)|stuck|stk|uds|unidades|unites|nb)(?:per|in|pro|je|par|por|x)?${CASE}
      (?:case|pack)count colligrootte casepack colisage pcb`),
  ],
  ['pack_unit', whole('(?:pack|size|content)(?:unit|uom) inhouds?eenheid inhalts?einheit')],
  ['pack_size', whole(`size unitsize itemsize pack${QUANTITY} grosse taille tamano volume`)],
  [
    'pack',
    within(`^pack ^pk(?:g|size|sz|$) casesize verpak verpack gebinde ^inh(?:oud|alt|$) colloinhoud
      ^conten(?:t|ance|ido) ^cond(?:itionn|t?$) ^cdt$ ^emballage ^format ^envase presentaci ^vp?e$`),
  ],
  [
    'quantity',
    within(`^${QUANTITY}(?:ord|ship|shp|del|inv|sup|liv|fact|com|gel|best|$) menge$ ${QUANTITY}$
      ^(?:ordered|ord|shipped|ship|shp|delivered|geleverd|besteld|geliefert|bestellt|livre|cases|colli|units|uds|unidades|stuks|nombre)$`),
  ],
  [
    'unit',
    whole(
      'unit uom um unitofmeasure measure eenheid eenh ehd eh einheit einh me mengeneinheit unite unitedemesure unidad unidaddemedida ud udm',
    ),
  ],
  [
    'description',
    within(
      'descri ^desc$ desc$ ^descr omschr beschr bezeichn designation libelle denominaci ^concepto benaming ^intitule',
    ),
  ],
  [
    'description',
    whole(
      `productservice title ${ARTICLE}?(?:name|naam|text|details) (?:nom|nombre)(?:du|del|de)?${ARTICLE}? ingredient`,
    ),
  ],
  [
    'code',
    within(`^${OWNER}?${ARTICLE}?${NUMBER}$ (?:product|item)(?:code|number)$ ^${NUMBER}(?:de|d|du|del)?(?:${ARTICLE}|fournisseur|proveedor)$
      sku supc ^plu$ ^referen(?:cia|tie|z)$ artnr artikeln(?:r|ummer)`),
  ],
  ['article', whole(ARTICLE)],
];

export const headingOf = remembered((text: string): Heading | null => {
  if (text.length > LONGEST_HEADING) return null;
  const squashed = squash(text);
  const heading = RULES.find(([, rule]) => rule.test(squashed))?.[0];
  const bare = text.replace(/\(.*\)/, '');
  return heading ?? (bare === text ? null : headingOf(bare));
});

/** How much a row looks like the header of a table of products: 0 for not at all. */
export function scoreHeader(cells: readonly string[]): number {
  if (cells.some((cell) => /^\W{0,3}\d+[.,]\d+\W{0,3}$/.test(cell))) return 0;
  const known = cells.map(headingOf).filter((heading) => heading && heading !== 'other');
  return known.length >= 2 ? distinct(known).length : 0;
}

/** Whether a row is a header beyond doubt: it names both the goods and their price. */
export function isFullHeader(cells: readonly string[]): boolean {
  if (scoreHeader(cells) === 0) return false;
  const headings = cells.map(headingOf);
  const has = (...wanted: Heading[]): boolean => wanted.some((one) => headings.includes(one));
  // "Art" is also German for "kind", as over a table of surcharges and their amounts.
  if (!has('price') && cells.some((cell) => squash(cell) === 'art')) return false;
  return has('description', 'article', 'code') && has('price', 'total');
}

const COMMON = `code itemcode description itemdescription product quantity qty pack packsize price
  unitprice amount total extended discount artnr omschrijving verpakking aantal prijs bedrag korting
  eenheid bezeichnung menge einheit preis einzelpreis gesamt betrag rabatt designation quantite prix
  montant remise codigo descripcion cantidad precio importe`.split(/\s+/);

/** Puts back the space that a photo lost between two headings: `QTYPACK`. */
export function partHeadings(text: string): string {
  return text.replace(/^(qty|aantal|menge)(?=pack|desc|item|unit|prijs|omschr|einheit)/i, '$1 ');
}

/** A photographed heading, respelt where it is a slip away from a common one. */
export function mendHeading(text: string): string {
  if (text.length > LONGEST_HEADING || headingOf(text)) return text;
  const squashed = squash(text);
  const isNear = (word: string): boolean =>
    squashed.length > 2 && editDistance(squashed, word) <= (word.length > 7 ? 2 : 1);
  return COMMON.find(isNear) ?? text;
}
