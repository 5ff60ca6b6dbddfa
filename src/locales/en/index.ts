import { account } from './account';
import { common } from './common';
import { floor } from './floor';
import { haccp } from './haccp';
import { imports } from './imports';
import { ingredients } from './ingredients';
import { margins } from './margins';
import { photos } from './photos';
import { queue } from './queue';
import { recipeSheets } from './recipeSheets';
import { recipes } from './recipes';
import { shell } from './shell';
import { suppliers } from './suppliers';
import { today } from './today';

export const en = {
  common,
  shell,
  photos,
  today,
  ingredients,
  suppliers,
  account,
  recipes,
  recipeSheets,
  margins,
  imports,
  haccp,
  queue,
  floor,
} as const;
