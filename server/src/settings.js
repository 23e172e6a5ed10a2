import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { formatIssues } from './validation.js';

const MIN_SECRET_LENGTH = 32;

const createDecodingSchema = (decodeText, message) =>
  z.string().transform((text, context) => {
    try {
      return decodeText(text);
    } catch {
      // The error is dropped because it can quote the text, which holds a private key.
      context.addIssue(message);
      return z.NEVER;
    }
  });

const serviceAccountKeySchema = createDecodingSchema(JSON.parse, 'must be JSON').pipe(
  z.object({
    client_email: z.string(),
    private_key: createDecodingSchema(createPrivateKey, 'must be a PEM private key'),
    token_uri: z.url(),
  }),
);

const proxySchema = z.union(
  [z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  "must be an IP address, a CIDR range or 'loopback'",
);
const proxyListSchema = z
  .string()
  .transform((text) => text.split(/\s*,\s*/))
  .pipe(z.array(proxySchema));

const hasCompleteGoogleSettings = (settings) =>
  Boolean(settings.GOOGLE_PACKAGE_NAME) === Boolean(settings.GOOGLE_SERVICE_ACCOUNT_KEY);

const settingsSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    SMTP_URL: z.string().regex(/^smtps?:\/\//, 'must start with smtps:// or smtp://'),
    MAIL_FROM: z.string().includes('@', 'must contain an email address'),
    AUTH_CODE_SECRET: z.string().min(MIN_SECRET_LENGTH),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(8080),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
    TRUSTED_PROXIES: proxyListSchema.optional(),
    IP_REQUEST_LIMIT: z.coerce.number().int().positive().default(60),
    APPLE_BUNDLE_ID: z.string().optional(),
    GOOGLE_PACKAGE_NAME: z.string().optional(),
    GOOGLE_SERVICE_ACCOUNT_KEY: serviceAccountKeySchema.optional(),
    GOOGLE_PLAY_API_URL: z.url().default('https://androidpublisher.googleapis.com'),
  })
  .refine(
    hasCompleteGoogleSettings,
    'GOOGLE_PACKAGE_NAME and GOOGLE_SERVICE_ACCOUNT_KEY must be set together',
  );

const describeMissingValue = ({ input }) => (input === undefined ? 'is required' : undefined);

/** Throws an error that names every missing or invalid variable. An empty variable is unset. */
export const parseSettings = (environment) => {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, text]) => text !== ''),
  );
  const { data, error } = settingsSchema.safeParse(variables, { error: describeMissingValue });
  if (error) throw new Error(`Invalid environment variables:\n${formatIssues(error)}`);
  return data;
};
