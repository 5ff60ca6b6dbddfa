import * as auth from '../auth/entities';
import * as costing from '../costing/entities';
import * as floor from '../floor/entities';
import * as haccp from '../haccp/entities';
import * as imports from '../imports/entities';
import * as ingredients from '../ingredients/entities';
import * as margins from '../margins/entities';
import * as media from '../media/entities';
import * as members from '../members/entities';
import * as organizations from '../organizations/entities';
import * as prices from '../prices/entities';
import * as recipes from '../recipes/entities';
import * as suppliers from '../suppliers/entities';
import type { EntitySchema } from 'typeorm';

const features: Record<string, EntitySchema>[] = [
  auth,
  costing,
  floor,
  haccp,
  imports,
  ingredients,
  margins,
  media,
  members,
  organizations,
  prices,
  recipes,
  suppliers,
];

export const entities = features.flatMap((feature) => Object.values(feature));
