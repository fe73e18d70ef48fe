import { unescape } from 'node:querystring';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { LANGUAGES, type Language } from '@galet/contract/language';
import { tidyLine } from '@galet/contract/names';
import { TERMS } from '@galet/contract/terms';

export function headerOf(
  request: FastifyRequest,
  name: string,
): string | undefined {
  return request.headers[name]?.toString();
}

export function languageOf(request: FastifyRequest): Language {
  return (
    (new Negotiator(request).language([...LANGUAGES]) as
      Language | undefined) ?? 'en'
  );
}

export function bearerTokenOf(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function deviceNameOf(request: FastifyRequest): string {
  const name = tidyLine(unescape(headerOf(request, 'device-name') ?? ''));
  return [...name].slice(0, TERMS.nameMaxLength).join('') || 'Galet';
}
