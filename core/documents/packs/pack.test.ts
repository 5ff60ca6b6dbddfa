import { describe, expect, it } from 'vitest';
import { first } from '../../../test/support/rows';

describe('a pack', () => {
  const anywhere = {
    '6x1L': '6 l',
    '1x4x125 gr': '500 g',
    '6 x 0,75 ltr': '4.5 l',
    '4/5 LB': '20 lb',
    '15 doz': '180 piece',
    'doos 90 st': '90 piece',
    doos6x1L: '6 l',
    'Sac de 1 kg. Colis de 6 sacs': '?',
    doux20x250g: '5 kg',
    '9/.5 GAL': '4.5 gal',
    '1/15 DZ': '180 piece',
    '1/50#': '50 lb',
    '24 CT': '24 piece',
    '400g x 12': '4.8 kg',
    '12 × 400g': '4.8 kg',
    '6 bouteilles de 75 cl': '4.5 l',
    'Karton 10 Stück à 250 g': '2.5 kg',
    'caja de 6 latas de 2,5 kg': '15 kg',
    'doos 12 à 1 liter': '12 l',
    '10*1kg': '10 kg',
    '2.5kg (case of 4)': '10 kg',
    '4 x 2.5 kg (10 kg)': '10 kg',
    '330ml 24 pack': '7.92 l',
    '24pk 330ml': '7.92 l',
    '12x1ltr.': '12 l',
    '½ kg': '0.5 kg',
    '20 x 0,5l': '10 l',
    '6/#10': '?',
    '410LB': '?',
    '41GAL': '?',
    '6 x075 ltr': '?',
    '1/2 GAL': '?',
    '20/0500': '?',
    '3 x 20': '?',
    'ca. 2,5 kg': '?',
    '4/10 LB AVG': '?',
    '1kg 12 pcs': '?',
    '1,250 kg': '?',
    '2/8-10 LB': '?',
    '0 kg': '?',
    '6xA10': '?',
    '6 x 2.5kg tins': '15 kg',
    '500 g + 100 g': '?',
    '12 x 6 x 125g': '9 kg',
  };

  it.each(Object.entries(anywhere))('of %s is %s, in its column or in the name', (pack, size) => {
    expect(first(['code|description|pack|price', `A1|Goods|${pack}|9.50`])).toBe(`9.5 for ${size}`);
    expect(first(['code|description|price', `A1|Goods ${pack}|9.50`])).toBe(`9.5 for ${size}`);
  });

  it.each([
    ['Cream 35% 1L', '1 l'],
    ['Frites 10 mm 4x2,5kg', '10 kg'],
    ['Shrimp 16/20 1 kg', '1 kg'],
    ['Cod fillets 8-10oz 4.54kg', '4.54 kg'],
    ['Flour T55 25kg', '25 kg'],
    ['Flour type 00 1 kg', '1 kg'],
    ['Salmon 2/3 kg', '?'],
    ['Gouda 48+ 500g', '500 g'],
    ['7UP 24x33cl', '7.92 l'],
    ['Parsley', '?'],
    ['Mehl Type 405 Sack 25 kg', '25 kg'],
    ['Mehl 405 Sack 25 kg', '?'],
    ['Huevos caja 30 doc', '360 piece'],
    ['Citron jaune pièce', '1 piece'],
  ])('in "%s" is %s', (name, size) => {
    expect(first(['name|price', `${name}|9.50`])).toBe(`9.5 for ${size}`);
  });
});
