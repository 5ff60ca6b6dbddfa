import { Organizations1799366400001 } from './1799366400001-Organizations';
import { RecipeBook1799366400002 } from './1799366400002-RecipeBook';
import { Accounts1799366400003 } from './1799366400003-Accounts';
import { Margins1799366400004 } from './1799366400004-Margins';
import { Imports1799366400005 } from './1799366400005-Imports';
import { Haccp1799366400006 } from './1799366400006-Haccp';
import { Floor1799366400007 } from './1799366400007-Floor';

/** A released migration is never edited: a change to the tables is a new one. */
export const migrations = [
  Organizations1799366400001,
  RecipeBook1799366400002,
  Accounts1799366400003,
  Margins1799366400004,
  Imports1799366400005,
  Haccp1799366400006,
  Floor1799366400007,
];
