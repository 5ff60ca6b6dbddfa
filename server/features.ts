import type { Contract } from '@brunoise/core/contract/index';
import { mailCode } from './auth/enrolments';
import { answerCodeRequest } from './auth/recovery';
import { authRoutes } from './auth/routes';
import { floorRoutes } from './floor/routes';
import { freezeWasteCost } from './floor/waste/cost';
import { haccpRoutes } from './haccp/routes';
import type { Handlers } from './http/handlers';
import { clearImportFiles } from './imports/intake';
import { readImport } from './imports/reading';
import { rematchImport } from './imports/rematch';
import { importRoutes } from './imports/routes';
import { ingredientRoutes } from './ingredients/routes';
import type { Job } from './jobs/job';
import { sendMail } from './mail/outbox';
import { marginRoutes } from './margins/routes';
import { clearUnusedFile } from './media/clearing';
import { mediaRoutes } from './media/routes';
import { staffRoutes } from './members/routes';
import { organizationRoutes } from './organizations/routes';
import { turnPrices } from './prices/turning';
import { priceRoutes } from './prices/routes';
import { recipeRoutes } from './recipes/routes';
import { recipeSheetRoutes } from './recipeSheets/routes';
import { supplierRoutes } from './suppliers/routes';
import { systemRoutes } from './system/routes';

export const handlers: Handlers<Contract> = {
  ...systemRoutes,
  ...authRoutes,
  ...staffRoutes,
  ...organizationRoutes,
  ...mediaRoutes,
  ...ingredientRoutes,
  ...priceRoutes,
  ...supplierRoutes,
  ...recipeRoutes,
  ...recipeSheetRoutes,
  ...marginRoutes,
  ...importRoutes,
  ...haccpRoutes,
  ...floorRoutes,
};

export const jobs: Job<unknown>[] = [
  turnPrices,
  clearUnusedFile,
  sendMail,
  mailCode,
  answerCodeRequest,
  readImport,
  rematchImport,
  clearImportFiles,
  freezeWasteCost,
];
