import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { LIMITS } from '../limits';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

const Port = z.coerce.number().int().min(1).max(65_535);
const Secret = z
  .string()
  .regex(
    /^whsec_([\w+/]{4}){8,}([\w+/]{2}==|[\w+/]{3}=)?$/,
    'must be whsec_ then 24 or more random bytes in base64',
  );
const ServiceUrl = z
  .url({ abort: true })
  .refine(
    url => url.startsWith('https:') || LOOPBACK.includes(new URL(url).hostname),
    'must use https, unless it is on this machine',
  );
const CommaList = z
  .string()
  .transform(text => text.split(',').map(item => item.trim()));
const DocumentKey = z
  .base64()
  .transform(text => Buffer.from(text, 'base64'))
  .refine(key => key.length === 32, 'must be 32 random bytes in base64');

function file(
  check: (text: string) => unknown = () => {},
): z.ZodType<string, string> {
  return z.string().transform((path, context) => {
    try {
      const text = readFileSync(path, 'utf8');
      check(text);
      return text;
    } catch (error) {
      context.addIssue(`cannot be read: ${(error as Error).message}`);
      return z.NEVER;
    }
  });
}

export const Environment = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PUBLIC_URL: z.url({ protocol: /^https$/, error: 'must be an https address' }),
  HOST: z.string().default('0.0.0.0'),
  PORT: Port.default(8443),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: Port.default(9464),
  TLS_CERTIFICATE_FILE: file().optional(),
  TLS_KEY_FILE: file(createPrivateKey).optional(),
  TRUSTED_PROXIES: CommaList.pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])),
  ).optional(),
  BANK_CODE: z.string().regex(/^\d{5}$/, 'must be 5 digits'),
  BANK_BIC: z
    .string()
    .regex(/^[A-Z]{6}[A-Z\d]{2}([A-Z\d]{3})?$/, 'must be a BIC'),
  DOCUMENT_KEYS: CommaList.pipe(z.tuple([DocumentKey], DocumentKey)),
  PROCESSOR_URL: ServiceUrl,
  PROCESSOR_REQUEST_SECRET: Secret,
  PROCESSOR_EVENT_SECRET: Secret,
  RATES_URL: ServiceUrl,
  SMS_URL: ServiceUrl,
  SMS_TOKEN: z.string(),
  APPLE_APP_ID: z
    .string()
    .regex(
      /^[A-Z\d]{10}\.[\w.-]+$/,
      'must be the team id, a dot and the bundle id',
    ),
  APNS_URL: ServiceUrl,
  APNS_KEY_ID: z.string(),
  APNS_KEY_FILE: file(createPrivateKey),
  ANDROID_FINGERPRINTS: CommaList.pipe(
    z.array(
      z
        .string()
        .regex(
          /^([\dA-F]{2}:){31}[\dA-F]{2}$/i,
          'must be SHA-256 fingerprints, as AA:BB:…',
        ),
    ),
  ),
  REQUESTS_PER_MINUTE: z.coerce
    .number()
    .int()
    .positive()
    .default(LIMITS.requestsPerMinute),
});
export type Environment = z.infer<typeof Environment>;

export const ServerEnvironment = Environment.refine(
  ({
    TLS_CERTIFICATE_FILE: certificate,
    TLS_KEY_FILE: key,
    TRUSTED_PROXIES: proxies,
  }) => (certificate || key ? certificate && key : proxies),
  {
    error:
      'HTTPS needs TLS_CERTIFICATE_FILE with TLS_KEY_FILE, or TRUSTED_PROXIES',
    when: () => true,
  },
);

/** Reads the settings, or names each one that is missing or wrong and ends the process. */
export function readEnvironment<Schema extends z.ZodType>(
  schema: Schema,
): z.output<Schema> {
  const given = Object.fromEntries(
    Object.entries(process.env).filter(([, value]) => value),
  );
  const result = schema.safeParse(given);
  if (result.success) {
    return result.data;
  }
  for (const {
    path: [name],
    message,
  } of result.error.issues) {
    console.error(
      name === undefined
        ? message
        : `${String(name)}: ${name in given ? message : 'missing'}`,
    );
  }
  process.exit(1);
}
