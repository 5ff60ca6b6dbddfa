import { cookingCalls } from './cooking';
import { haccpCalls } from './haccp';
import { identityCalls } from './identity';
import { importCalls } from './imports';
import { ingredientCalls } from './ingredients';
import { locationCalls } from './locations';
import { marginCalls } from './margins';
import { mediaCalls } from './media';
import { miseCalls } from './mise';
import { priceCalls } from './prices';
import { profileCalls } from './profile';
import { recipeCalls } from './recipes';
import { recipeSheetCalls } from './recipeSheets';
import { settingsCalls } from './settings';
import { signInCalls } from './signIn';
import { staffCalls } from './staff';
import { supplierCalls } from './suppliers';
import { systemCalls } from './system';
import { wasteCalls } from './waste';

/** Every call of the API, by name. */
export const contract = {
  ...systemCalls,
  ...identityCalls,
  ...signInCalls,
  ...profileCalls,
  ...staffCalls,
  ...locationCalls,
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
  ...miseCalls,
  ...wasteCalls,
  ...cookingCalls,
};

export type Contract = typeof contract;
export type CallName = keyof Contract;
