export interface DemoSupplier {
  name: string;
  customer_no: string;
  /** The first digits of its product codes. */
  range: string;
  supplies: string[];
  /** What it offers without being bought from: the ingredient, its price, and the pack. */
  offers?: [ingredient: string, price: string, qty: string, unit: string][];
}

// prettier-ignore
export const SUPPLIERS: DemoSupplier[] = [
  {
    name: 'Dairy wholesaler', customer_no: '20418', range: '01',
    supplies: ['Butter', 'Double cream', 'Whole milk', 'Eggs', 'Gruyère', 'Parmesan', "Goat's cheese"],
  },
  {
    name: 'Produce market', customer_no: '7731', range: '02',
    supplies: [
      'Onions', 'Shallots', 'Garlic', 'Carrots', 'Leeks', 'Potatoes', 'Beetroot', 'Chestnut mushrooms',
      'Green beans', 'Salad leaves', 'Flat parsley', 'Thyme', 'Lemons',
    ],
  },
  {
    name: 'Trade butcher', customer_no: 'K-0092', range: '03',
    supplies: ['Veal bones', 'Chicken carcasses', 'Beef fillet', 'Bavette', 'Chicken legs', 'Smoked bacon'],
  },
  { name: 'Fish market', customer_no: '1156', range: '04', supplies: ['Sea bass, whole'] },
  {
    name: 'Dry goods depot', customer_no: '880214', range: '05',
    supplies: [
      'Flour', 'Caster sugar', 'Sea salt', 'Black pepper', 'Olive oil', 'Sunflower oil',
      'White wine vinegar', 'Dijon mustard', 'Red wine', 'White wine', 'Tomato paste', 'Capers',
      'Arborio rice', 'Sourdough', 'Dark chocolate', 'Vanilla pods',
    ],
  },
  {
    name: 'Cash and carry', customer_no: '5540017', range: '06', supplies: [],
    offers: [
      ['Butter', '45.50', '5', 'kg'],
      ['Gruyère', '44.75', '2.5', 'kg'],
      ['Beef fillet', '39.90', '1', 'kg'],
      ['Double cream', '4.79', '1', 'l'],
      ['Olive oil', '23.70', '3', 'l'],
    ],
  },
];

/** The days on which invoices came, counted back from today. The menu was priced on the first. */
export const DELIVERIES = [182, 151, 119, 86, 58, 30, 12, 1];

/**
 * Each ingredient's price at each delivery, in percent of today's. Where a list ends early, it has
 * not been bought since.
 */
export const PRICE_PATHS: Record<string, number[]> = {
  Butter: [84, 84, 89, 89, 91, 91, 91, 100],
  'Beef fillet': [72, 74, 79, 79, 88, 96, 98, 100],
  Gruyère: [80, 80, 82, 82, 85, 85, 85, 100],
  'Veal bones': [76, 76, 76, 80, 80, 80, 80, 100],
  Bavette: [93, 93, 95, 95, 100, 100, 100, 100],
  'Sea bass, whole': [94, 104, 109, 101, 97, 106, 102, 100],
  'Double cream': [96, 96, 98, 98, 100, 100, 100, 100],
  Eggs: [92, 92, 92, 100, 100, 100, 100, 100],
  Onions: [118, 112, 104, 100, 100, 100, 100, 100],
  Potatoes: [115, 110, 100, 100, 100, 100, 100, 100],
  'Olive oil': [112, 112, 108, 104, 104, 100],
  'Dark chocolate': [80, 80, 91, 91, 100],
  'Black pepper': [100, 100],
  'Vanilla pods': [100, 100, 100],
};

export const STEADY_PATH = [100, 100, 100, 100, 100, 100];

/** A portion that was larger, until the delivery at which its meat got dearer. */
export const CUT_PORTION = {
  recipe: 'Steak frites',
  ingredient: 'Bavette',
  was: '220',
  delivery: 4,
};
