import { forbidden, Refusal, validate } from '@brunoise/core/contract/errors';
import { eachCall } from '@/services/backend';
import { fakeAccounts } from './accounts';
import { fakeBook } from './book';
import { fakeFloor } from './floor';
import { fakeHaccp } from './haccp';
import { fakeImports } from './imports';
import { fakeMargins } from './margins';
import { fakeRecipeSheets } from './recipeSheets';
import { fakeSuppliers } from './suppliers';
import { createTables } from './tables';

const FEATURES = [
  fakeAccounts,
  fakeBook,
  fakeSuppliers,
  fakeMargins,
  fakeRecipeSheets,
  fakeImports,
  fakeHaccp,
  fakeFloor,
];

/** A `Backend` on in-memory tables, with the contract's roles and validation. */
export function createFakeBackend(role = 'chef') {
  const tables = createTables(role);
  const handlers = Object.assign({}, ...FEATURES.map((feature) => feature(tables)));
  const delays = new Map();
  const failures = new Map();
  const received = [];

  const calls = eachCall((name, call) => async (input = {}) => {
    received.push({ name, input });
    if (delays.get(name)) await new Promise((resolve) => setTimeout(resolve, delays.get(name)));
    if (failures.get(name)) throw failures.get(name);
    const { active, role } = tables.identity.member;
    if (call.roles !== 'public' && !active)
      throw new Refusal(401, 'signed_out', 'You are signed out.');
    if (call.roles !== 'public' && !call.roles.includes(role)) throw forbidden();

    const parts = ['params', 'query', 'body'].map((part) => [
      part,
      typeof call[part] === 'object' ? validate(call[part], input[part] ?? {}) : input[part],
    ]);
    const reply = await handlers[name](Object.fromEntries(parts));
    return call.reply === 'download' ? reply : call.reply.parse(reply);
  });

  return {
    ...calls,
    photoSource: (key) => ({ uri: tables.files.get(key)?.uri }),
    tables,
    /** Every call so far, in order. */
    received,
    delay: (name, ms) => void delays.set(name, ms),
    /** Fails a call with this error, until it is given null. */
    refuse: (name, error) => void failures.set(name, error),
  };
}
