import { effectOf, type Call } from '@brunoise/core/contract/call';
import { notFound } from '@brunoise/core/contract/errors';
import { contract, type CallName, type Contract } from '@brunoise/core/contract/index';
import { Router, type RequestHandler, type Response } from 'express';
import { createAdmission, type Admission } from '../auth/admission';
import type { Services } from '../services';
import { runWork } from '../work';
import type { Download, Handlers, MemberWork, Visit } from './handlers';
import { readInput } from './input';

type AnyHandler = (work: Visit | MemberWork, input: unknown) => Promise<unknown>;

function sendFile(response: Response, { name, contentType, bytes }: Download): void {
  response.attachment(name).type(contentType).send(bytes);
}

function serve(
  services: Services,
  admit: Admission,
  call: Call,
  handler: AnyHandler,
): RequestHandler {
  return async (request, response) => {
    const session = await admit(call, request);
    const input = await readInput(call, request, response);
    const visit = { services, userAgent: request.get('user-agent') ?? '' };

    // Parsing a reply drops every field that the contract does not name.
    const answer = async (work: Visit | MemberWork): Promise<unknown> => {
      const result = await handler(work, input);
      return call.reply === 'download' ? result : call.reply.parse(result);
    };
    const reply = session
      ? await runWork(
          services,
          { orgId: session.member.org_id, member: session.member, effect: effectOf(call) },
          (work) => answer({ ...work, ...visit, ...session }),
        )
      : await answer(visit);

    response.status(call.status ?? 200);
    if (call.reply === 'download') sendFile(response, reply as Download);
    else response.json(reply);
  };
}

/** Serves every call of the contract. A reply is sent only after its transaction has committed. */
export function createApi(services: Services, handlers: Handlers<Contract>): Router {
  const router = Router();
  const admit = createAdmission(services);
  router.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  // Fixed paths first, so that /recipes/export is not taken for /recipes/:id.
  const calls = (Object.entries(contract) as [CallName, Call][]).sort(
    ([, a], [, b]) => a.path.split(':').length - b.path.split(':').length,
  );
  for (const [name, call] of calls) {
    const method = call.method.toLowerCase() as Lowercase<Call['method']>;
    router[method](call.path, serve(services, admit, call, handlers[name] as AnyHandler));
  }
  router.use(() => {
    throw notFound('call');
  });
  return router;
}
