import type { Call, Reply, Sent } from '@brunoise/core/contract/call';
import { contract, type CallName, type Contract } from '@brunoise/core/contract/index';

/** A file on this device: a path on a phone, a `blob:` or `data:` address in a browser. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export type CallInput<Name extends CallName> = Sent<Contract[Name], LocalFile>;
export type CallReply<Name extends CallName> = Reply<Contract[Name], Uint8Array<ArrayBuffer>>;

export type BackendCalls = {
  [Name in CallName]: (input: CallInput<Name>) => Promise<CallReply<Name>>;
};

/** The app's only way to the server. A call rejects with a `Refusal`, or with `Unreachable`. */
export interface Backend extends BackendCalls {
  /** Where an image view finds an uploaded photo. */
  photoSource(key: string): { uri: string; headers?: Record<string, string> };
}

/** No answer came, so the call may or may not have been carried out. */
export class Unreachable extends Error {}

/** Builds every call of the contract from one function. */
export function eachCall(
  make: (name: CallName, call: Call) => (input: never) => Promise<unknown>,
): BackendCalls {
  const calls = Object.entries(contract) as [CallName, Call][];
  return Object.fromEntries(calls.map(([name, call]) => [name, make(name, call)])) as BackendCalls;
}
