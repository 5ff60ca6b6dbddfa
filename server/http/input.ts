import { unescape } from 'node:querystring';
import { promisify } from 'node:util';
import type { Call } from '@brunoise/core/contract/call';
import { invalid, notFound, tooLarge, validate } from '@brunoise/core/contract/errors';
import { LIMITS, MEGABYTE } from '@brunoise/core/limits';
import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import type { Upload } from './handlers';

const parseJson = promisify(express.json({ limit: LIMITS.jsonBytes }));
const parseUpload = promisify(
  multer({
    limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 10 },
    defParamCharset: 'utf8',
  }).single('file'),
);

async function readJson(request: Request, response: Response): Promise<unknown> {
  await parseJson(request, response).catch((error: { status?: number }) => {
    throw error.status === 413
      ? tooLarge(`A request can be ${LIMITS.jsonBytes / MEGABYTE} MB at most.`)
      : invalid('The request is not valid JSON.');
  });
  return request.body ?? {};
}

/** React Native percent-encodes a file's name, and a browser does not. */
function fileName(sent: string): string {
  const decoded = unescape(sent);
  return sent.includes(' ') || decoded.includes('\uFFFD') ? sent : decoded;
}

async function readUpload(request: Request, response: Response): Promise<Upload> {
  const howTo = 'Send one file as the multipart field "file".';
  await parseUpload(request, response).catch((error: unknown) => {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? tooLarge(`A file can be ${LIMITS.fileBytes / MEGABYTE} MB at most.`)
      : invalid(howTo, 'file');
  });
  if (!request.file) throw invalid(howTo, 'file');
  return { name: fileName(request.file.originalname), bytes: request.file.buffer };
}

/** Reads a request and validates it against its call. */
export async function readInput(
  call: Call,
  request: Request,
  response: Response,
): Promise<unknown> {
  const params = call.params?.safeParse(request.params);
  if (params?.success === false) throw notFound('item');
  return {
    params: params?.data,
    query: call.query && validate(call.query, request.query),
    body:
      call.body === 'upload'
        ? await readUpload(request, response)
        : call.body && validate(call.body, await readJson(request, response)),
  };
}
