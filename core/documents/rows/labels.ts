import { fold } from '../../text';
import type { Exclusion } from '../reading';
import { TAX } from '../figures/vat';
import { anyOf } from '../words';

const SUM = anyOf(`subtota+l soustotal tussentotaal zwischensumme totale?s? totaal summe gesamt
  (?:carried|brought)(?:forward|fwd|over) ubertrag overtebrengen transporteren areporter report sumaysigue suma
  balance baseimponible tebetalen apayer (?:rechnungs|end|netto|brutto|zahl)betrag warenwert
  amountdue ${TAX}`);
const BESIDE_SUM =
  anyOf(`grand goods invoice order page net nett netto neto gross brutto bruto sales
  due amount ex excl exkl exclusief excluding inc incl inkl inclusief including zzgl ht ttc factuur
  factura facture general bedrag betrag pagina blad seite anterior van von from to of at over auf de
  eur gbp usd chf ofwhich waarvan davon dont laag hoog items lines`);
const SUM_ROW = new RegExp(`^${BESIDE_SUM}{0,3}${SUM}(?:${SUM}|${BESIDE_SUM}){0,5}$`);
const SUM_WORD = new RegExp(`\\b${SUM}\\b|^(?:sub)?tota|summe\\b`);

/** Whether a row's words name a total or a tax and nothing else, which "Total yoghurt" does not. */
export function isSumLabel(text: string): boolean {
  return SUM_ROW.test(fold(text).replace(/[^a-z]/g, ''));
}

const TAX_ROW = new RegExp(`^[^a-z]*${TAX}\\b`);

export function isTaxLabel(text: string): boolean {
  return TAX_ROW.test(fold(text));
}

export function mentionsSum(text: string): boolean {
  return SUM_WORD.test(fold(text));
}

const DISCOUNT = new RegExp(
  `^[^a-z]*(?:[a-z]+\\.? )?${anyOf('discount [a-z]*korting [a-z]*rabatt [a-z]*nachlass abschlag remise descuento dto allowance')}\\b`,
);

export function isDiscountLabel(text: string): boolean {
  return DISCOUNT.test(fold(text));
}

const CHARGE = anyOf('charges? fees? costs? surcharge');
const NAMED: [Exclusion, RegExp][] = [
  [
    'deposit',
    new RegExp(
      `\\b${anyOf(`deposits? statiegeld [a-z]*pfand leergut[a-z]* leeggoed consignes? consignation fianza`)}\\b|^(?:emballage|fust|rolcontainer|europal+ete?|envases? retornables?)\\b(?!.*\\d ?l)`,
    ),
  ],
  [
    'freight',
    new RegExp(
      `\\b${anyOf(`freight carriage surcharge (?:delivery|shipping|handling|transport|service|fuel|order).${CHARGE}
        (?:vracht|verzend|bezorg|transport|order|administratie|lever|versand|liefer|fracht)(?:kosten|pauschale|gebuhr)[a-z]*
        [a-z]*(?:toeslag|zuschlag) ^frais.(?:de|d) gastos.de portes participation.(?:aux?.)?(?:frais|transport)`)}\\b|^(?:standard |express |next day )?${anyOf(
        'delivery shipping postage transport transporte vracht bezorging fracht versand lieferung anlieferung maut livraison envio',
      )}(?:[^a-z]*$| (?:and|&|to|en|und|et|y) )`,
    ),
  ],
  ['return', /^(?:returns?|returned|retour|retoure|ruckgabe|rucknahme|devolucion|credit)\b/],
  [
    'free',
    /\b(?:gratis|gratuite?s?|offerte?s?|kostenlos|ohne berechnung|naturalrabatt|sin cargo|foc|free of charge|no charge|free (?:goods|sample))\b|\(free\)/,
  ],
];
/** "Excl. deposit" and "10% gratis" describe goods that are paid for. */
const ASIDE =
  /(?:\b(?:ex[ck]l|in[ck]l|zzgl|plus|ohne|zonder|met|mit|no|hors|sans|verre)\.?|[+%]|\+ ?\d+) ?(?:[\d.,€ ]{1,9})?(?:deposit|statiegeld|pfand|consigne|gratis|gratuit|offert)/g;

/** Why a row's words keep it from setting a price. */
export function namedExclusion(description: string): Exclusion | null {
  const words = fold(description).replace(ASIDE, '');
  return NAMED.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}
