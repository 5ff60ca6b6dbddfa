import { effectOf, type Call } from '@brunoise/core/contract/call';
import { errorReply, Refusal } from '@brunoise/core/contract/errors';
import axios, { type AxiosError } from 'axios';
import { eachCall, Unreachable, type Backend, type LocalFile } from './backend';

export interface Connection {
  serverUrl: string;
  token(): string | null;
  addFile(form: FormData, file: LocalFile): Promise<void>;
}

interface Input {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

const QUICK_MS = 15_000;
const SLOW_MS = 180_000;

function timeoutFor(call: Call): number {
  const slow = call.body === 'upload' || call.reply === 'download' || effectOf(call) === 'costing';
  return slow ? SLOW_MS : QUICK_MS;
}

/** Anything but our own error reply, such as a proxy's or a wifi portal's page, is no answer. */
function toFailure({ response, config, message }: AxiosError<ArrayBuffer>): Error {
  try {
    const body: unknown =
      config?.responseType === 'arraybuffer'
        ? JSON.parse(new TextDecoder().decode(response?.data))
        : response?.data;
    const { error } = errorReply.parse(body);
    return new Refusal(response?.status ?? 500, error.code, error.message, error.fields);
  } catch {
    return new Unreachable(message);
  }
}

/** A browser sends a file's bytes. */
export async function addFileBytes(form: FormData, file: LocalFile): Promise<void> {
  form.append('file', await (await fetch(file.uri)).blob(), file.name);
}

/** React Native streams a file from its path. */
export async function addFilePath(form: FormData, { uri, name, type }: LocalFile): Promise<void> {
  form.append('file', { uri, name, type } as unknown as Blob);
}

export function createHttpBackend({ serverUrl, token, addFile }: Connection): Backend {
  const baseURL = `${serverUrl}/api`;
  const authorization = (): Record<string, string> =>
    token() ? { Authorization: `Bearer ${token()}` } : {};

  async function send(call: Call, { params = {}, query, body }: Input = {}): Promise<unknown> {
    const headers = authorization();
    let data = body;
    if (call.body === 'upload') {
      const form = new FormData();
      await addFile(form, body as LocalFile);
      headers['Content-Type'] = 'multipart/form-data';
      data = form;
    }
    const response = await axios({
      baseURL,
      method: call.method,
      url: call.path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(params[name] ?? ''),
      ),
      params: query,
      headers,
      data,
      responseType: call.reply === 'download' ? 'arraybuffer' : 'json',
      timeout: timeoutFor(call),
    }).catch((error: AxiosError<ArrayBuffer>) => {
      throw toFailure(error);
    });
    if (typeof response.data === 'string') throw new Unreachable('The reply is not JSON.');
    return call.reply === 'download' ? new Uint8Array(response.data) : response.data;
  }

  return {
    ...eachCall((_, call) => (input: Input) => send(call, input)),
    photoSource: (key) => ({ uri: `${baseURL}/media/${key}`, headers: authorization() }),
  };
}
