import { accountCalls } from './accounts';
import { floorCalls } from './floor';
import { haccpCalls } from './haccp';
import { identityCalls } from './identity';
import { importCalls } from './imports';
import { ingredientCalls } from './ingredients';
import { marginCalls } from './margins';
import { mediaCalls } from './media';
import { priceCalls } from './prices';
import { recipeCalls } from './recipes';
import { recipeSheetCalls } from './recipeSheets';
import { settingsCalls } from './settings';
import { supplierCalls } from './suppliers';
import { systemCalls } from './system';

/** Every call of the API, by name. */
export const contract = {
  ...systemCalls,
  ...identityCalls,
  ...accountCalls,
  ...settingsCalls,
  ...mediaCalls,
  ...ingredientCalls,
  ...priceCalls,
  ...supplierCalls,
  ...recipeCalls,
  ...recipeSheetCalls,
  ...marginCalls,
  ...importCalls,
  ...haccpCalls,
  ...floorCalls,
};

export type Contract = typeof contract;
export type CallName = keyof Contract;
