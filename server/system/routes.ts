import type { systemCalls } from '@brunoise/core/contract/system';
import type { Handlers } from '../http/handlers';
import { describeApi } from './openapi';

let description: ReturnType<typeof describeApi> | undefined;

export const systemRoutes: Handlers<typeof systemCalls> = {
  async getHealth({ services }) {
    await services.database.unscoped.query('SELECT 1');
    return { status: 'ok' };
  },
  getOpenApi: async () => (description ??= describeApi()),
};
