import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import type { Call } from '@brunoise/core/contract/call';
import { errorReply } from '@brunoise/core/contract/errors';
import { contract } from '@brunoise/core/contract/index';
import manifest from '../package.json' with { type: 'json' };

const FILE = { type: 'string', format: 'binary' } as const;

function contentOf(shape: NonNullable<Call['body'] | Call['reply']>): ZodContentObject {
  if (shape === 'download') return { '*/*': { schema: FILE } };
  if (shape !== 'upload') return { 'application/json': { schema: shape } };
  return {
    'multipart/form-data': {
      schema: { type: 'object', properties: { file: FILE }, required: ['file'] },
    },
  };
}

export function describeApi(): { openapi: string } {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'token', { type: 'http', scheme: 'bearer' });
  for (const [name, call] of Object.entries<Call>(contract)) {
    registry.registerPath({
      operationId: name,
      summary: call.summary,
      description: call.roles === 'public' ? 'Needs no token.' : `Roles: ${call.roles.join(', ')}.`,
      method: call.method.toLowerCase() as Lowercase<Call['method']>,
      path: call.path.replace(/:(\w+)/g, '{$1}'),
      security: call.roles === 'public' ? [] : [{ token: [] }],
      request: {
        params: call.params,
        query: call.query,
        body: call.body && { content: contentOf(call.body) },
      },
      responses: {
        [call.status ?? 200]: { description: 'Done', content: contentOf(call.reply) },
        default: { description: 'Refused', content: contentOf(errorReply) },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Brunoise', version: manifest.version },
    servers: [{ url: '/api' }],
  });
}
