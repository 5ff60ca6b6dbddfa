import { z } from 'zod';
import type { Calls } from './call';

export const systemCalls = {
  getHealth: {
    summary: 'Answers 200 once the database is migrated and answers',
    method: 'GET',
    path: '/health',
    roles: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
  getOpenApi: {
    summary: 'This document',
    method: 'GET',
    path: '/openapi.json',
    roles: 'public',
    reply: z.looseObject({ openapi: z.string() }),
  },
} as const satisfies Calls;
