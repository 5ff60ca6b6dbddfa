export const MEGABYTE = 1024 * 1024;

/** Past any of these, the product refuses quickly and says which one. */
export const LIMITS = {
  jsonBytes: 2 * MEGABYTE,
  fileBytes: 25 * MEGABYTE,
  imagePixels: 50_000_000,
  documentPages: 30,
  priceListRows: 50_000,
  recipeLines: 500,
  recipeSteps: 200,
  portions: 100_000,
  nesting: 50,
  costDigits: 8000,
  namedUnits: 50,
  pageItems: 1000,
} as const;
