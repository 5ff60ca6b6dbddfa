import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import PDFDocument from 'pdfkit';

// Made-up invoices in many layouts, each with the lines that a reader should find in it.

const LANGUAGES = [
  {
    title: ['Invoice No: ', 'Invoice # ', 'INVOICE '],
    date: 'Invoice date',
    sum: 'Subtotal',
    carried: 'Carried forward',
    mark: '.',
    signs: ['', '£', '$'],
    perKilo: 'per kg',
    categories: ['CHILLED', 'DRY GOODS'],
    code: ['Item #', 'SKU', 'Product Code'],
    description: ['Description', 'Item', 'Product Description'],
    pack: ['Pack Size', 'Size', 'Pack'],
    qty: ['Qty', 'Quantity', 'Qty Shipped'],
    price: ['Price', 'Unit Price', 'Rate'],
    discount: ['Disc %'],
    vat: ['VAT'],
    total: ['Amount', 'Line Total', 'Ext. Price'],
    names: [
      'Salted butter',
      'Free range chicken thighs, boneless and skinless, in a vacuum bag',
      'Whole milk',
      'Arborio rice',
      'Total Greek yoghurt',
      'Red wine vinegar',
      'Smoked paprika',
      'Ruby port',
    ],
  },
  {
    title: ['Factuurnummer: ', 'Factuur '],
    date: 'Factuurdatum',
    sum: 'Totaal excl. btw',
    carried: 'Transporteren',
    mark: ',',
    signs: ['', '€ '],
    perKilo: 'per kg',
    categories: ['Zuivel', 'Kruidenierswaren'],
    code: ['Artikelnr.', 'Artikel', 'Code'],
    description: ['Omschrijving', 'Artikelomschrijving'],
    pack: ['Inhoud', 'Verpakking'],
    qty: ['Aantal', 'Geleverd'],
    price: ['Prijs', 'Prijs per eenheid', 'Stukprijs'],
    discount: ['Korting'],
    vat: ['Btw'],
    total: ['Bedrag', 'Totaal'],
    names: [
      'Gezouten boter',
      'Kippendijen zonder vel en zonder bot, vacuum verpakt en gekoeld',
      'Halfvolle melk',
      'Risottorijst',
      'Griekse yoghurt',
      'Rode wijnazijn',
      'Paprikapoeder',
      'Witte bonen',
    ],
  },
  {
    title: ['Rechnung Nr. ', 'Rechnungsnummer: '],
    date: 'Rechnungsdatum',
    sum: 'Nettobetrag',
    carried: 'Übertrag',
    mark: ',',
    signs: ['', ' €', ' EUR'],
    perKilo: 'je kg',
    categories: ['MOLKEREI', 'TROCKENWARE'],
    code: ['Art.-Nr.', 'Artikelnummer'],
    description: ['Bezeichnung', 'Artikel'],
    pack: ['Gebinde', 'Inhalt'],
    qty: ['Menge', 'Anzahl'],
    price: ['Einzelpreis', 'E-Preis', 'Preis netto'],
    discount: ['Rabatt'],
    vat: ['MwSt.'],
    total: ['Gesamtpreis', 'Betrag', 'Summe'],
    names: [
      'Süßrahmbutter',
      'Hähnchenschenkel ohne Haut und ohne Knochen, frisch und vakuumiert',
      'Vollmilch',
      'Langkornreis',
      'Sahnejoghurt',
      'Rotweinessig',
      'Paprika edelsüß',
      'Weizenmehl',
    ],
  },
  {
    title: ['Facture n° ', 'N° de facture : '],
    date: 'Date',
    sum: 'Total HT',
    carried: 'À reporter',
    mark: ',',
    signs: ['', ' €'],
    perKilo: 'le kg',
    categories: ['Crèmerie', 'Épicerie'],
    code: ['Réf.', 'Code article'],
    description: ['Désignation', 'Libellé'],
    pack: ['Cond.', 'Conditionnement'],
    qty: ['Qté', 'Quantité'],
    price: ['P.U. HT', 'Prix unitaire HT'],
    discount: ['Remise'],
    vat: ['TVA'],
    total: ['Montant HT', 'Total HT'],
    names: [
      'Beurre doux',
      'Hauts de cuisse de poulet fermier désossés et sans peau, sous vide',
      'Lait entier',
      'Riz basmati',
      'Yaourt nature',
      'Vinaigre de vin',
      'Piment fumé',
      'Farine de blé',
    ],
  },
  {
    title: ['Factura nº ', 'Número de factura: '],
    date: 'Fecha',
    sum: 'Base imponible',
    carried: 'Suma y sigue',
    mark: ',',
    signs: ['', ' €'],
    perKilo: 'por kg',
    categories: ['LÁCTEOS', 'DESPENSA'],
    code: ['Código', 'Ref.'],
    description: ['Descripción', 'Concepto'],
    pack: ['Formato', 'Envase'],
    qty: ['Cantidad', 'Cant.'],
    price: ['Precio', 'Precio unitario'],
    discount: ['% Dto.'],
    vat: ['IVA'],
    total: ['Importe', 'Total'],
    names: [
      'Mantequilla',
      'Contramuslos de pollo de corral sin hueso y sin piel, al vacío',
      'Leche entera',
      'Arroz bomba',
      'Yogur griego',
      'Vinagre de Jerez',
      'Pimentón dulce',
      'Harina de trigo',
    ],
  },
];

const PACKS = [
  ['20x250g', '5 kg'],
  ['12 x 1 L', '12 l'],
  ['5 kg', '5 kg'],
  ['6 x 0.75 L', '4.5 l'],
  ['750 g', '750 g'],
  ['4x2.5kg', '10 kg'],
  [null, '1 kg'],
];
const ORDERS = [
  'code description pack qty price vat total',
  'qty code description pack price discount total',
  'code description qty price total',
  'description code pack price qty discount vat total',
  'description qty pack price total vat',
];
const FIGURES = ['qty', 'price', 'discount', 'vat', 'total'];

function createPicker(seed) {
  const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 200 });
  return (choices) => {
    const draw = draws.pop();
    return Array.isArray(choices) ? choices[draw % choices.length] : draw % choices;
  };
}

function makeLines(language, roles, pick) {
  const prefix = pick(['', '0', 'K', 'AB-']);
  return language.names.map((name, index) => {
    const [printed, size] = pick(PACKS);
    const pack = printed?.replace('.', language.mark) ?? language.perKilo;
    const qty = printed ? 1 + pick(12) : (1001 + pick(8000)) / 1000;
    const cents = 95 + pick(pick([2000, 15000]));
    const discountPct = roles.includes('discount') ? pick([0, 0, 5, 10]) : 0;
    return {
      code: roles.includes('code') ? `${prefix}${1000 + pick(8999)}${index}` : null,
      description: roles.includes('pack') ? name : `${name} ${pack}`,
      pack,
      size,
      qty,
      discountPct,
      unitPrice: cents / 100,
      total: Math.round((cents * qty * (100 - discountPct)) / 100) / 100,
    };
  });
}

export async function makeInvoice(seed) {
  const pick = createPicker(seed);
  const language = pick(LANGUAGES);
  const roles = pick(ORDERS).split(' ');
  const style = {
    font: pick(['Helvetica', 'Times-Roman', 'Courier']),
    size: pick([8, 9]),
    padding: pick([0, 3, 8]),
    gutter: pick([8, 14]),
    align: pick(['right', 'right', 'left', 'center']),
    hang: pick([0, 0, 0.5, 1]),
    categories: pick([true, false]),
    secondPage: pick([null, null, 'headed', 'bare']),
  };
  const sign = pick(language.signs);
  const digits = (value, places) =>
    value.toLocaleString(language.mark === ',' ? 'de' : 'en', { minimumFractionDigits: places });
  const money = (value) =>
    sign.startsWith(' ') ? digits(value, 2) + sign : sign + digits(value, 2);
  const lines = makeLines(language, roles, pick);
  const header = Object.fromEntries(roles.map((role) => [role, pick(language[role])]));
  const rows = lines.map((line) => ({
    ...line,
    qty: digits(line.qty, 0),
    price: money(line.unitPrice),
    total: money(line.total),
    vat: '9%',
    discount: line.discountPct ? `${line.discountPct}%` : '',
  }));

  const pdf = new PDFDocument({
    size: 'A4',
    margin: 20,
    layout: style.font === 'Courier' && roles.length > 6 ? 'landscape' : 'portrait',
  });
  pdf.font(style.font).fontSize(style.size);
  const widths = roles.map((role) => {
    const texts = [...header[role].split(' '), ...rows.map((row) => row[role])];
    return role === 'description'
      ? 0
      : 3 + Math.max(...texts.map((text) => pdf.widthOfString(text)));
  });
  widths[roles.indexOf('description')] = widths.reduce(
    (left, width) => left - width - style.gutter,
    pdf.page.width - 70,
  );
  let y = 150;
  const drawRow = (row) => {
    const heights = roles.map((role, at) =>
      pdf.heightOfString(row[role] || ' ', { width: widths[at] }),
    );
    let x = 40;
    roles.forEach((role, at) => {
      const top = y + (Math.max(...heights) - heights[at]) * style.hang;
      pdf.text(row[role] ?? '', x, top, {
        width: widths[at],
        align: FIGURES.includes(role) ? style.align : 'left',
      });
      x += widths[at] + style.gutter;
    });
    y += Math.max(...heights) + style.padding;
  };
  const drawSum = (label, count) => {
    const sum = lines.slice(0, count).reduce((all, { total }) => all + Math.round(total * 100), 0);
    pdf.text(`${label}   ${money(sum / 100)}`, 40, y + 10, {
      width: pdf.page.width - 80,
      align: 'right',
    });
  };

  const number = `${pick(['', 'F', 'RE-2026/'])}${10000 + pick(89999)}`;
  pdf.text('Example Wholesale\n1 Market Street\nTel. 020 555 0100', 40, 40);
  pdf.text(
    `${pick(language.title)}${number}\n${language.date}: ${pick(['14-12-2026', '14.12.26', '2026-12-14'])}`,
    340,
    90,
  );
  drawRow(header);
  rows.forEach((row, index) => {
    if (index === 4 && style.secondPage) {
      drawSum(language.carried, index);
      pdf.addPage();
      y = 60;
      if (style.secondPage === 'headed') drawRow(header);
    }
    if (style.categories && index % 5 === 0)
      drawRow({ description: language.categories[index / 5] });
    drawRow(row);
  });
  drawSum(language.sum, lines.length);
  pdf.end();
  return { bytes: await buffer(pdf), truth: { number, style: JSON.stringify(style), lines } };
}
