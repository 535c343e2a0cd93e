import { existsSync } from 'node:fs';

import { z } from 'zod';

import { OperatorError } from './errors.js';

export const FAX_NUMBER_PLACEHOLDER = '{number}';

const databaseSchema = z.object({
  DATABASE_URL: z
    .string('is required, e.g. postgres://user:password@host/townbell')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const serverSchema = databaseSchema.extend({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be a URL like smtp://user:password@host:587',
  }),
  MAIL_FROM: z.email('must be a bare address like mail@example.org'),
  FAX_ADDRESS: z
    .string()
    .regex(
      /^[^\s@]*\{number\}[^\s@]*@[^\s@]+$/,
      `must be an address like ${FAX_NUMBER_PLACEHOLDER}@fax.example.org`,
    )
    .nullable()
    .default(null),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be a port number')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  TRUST_PROXY: z.coerce
    .number('must be the number of proxies in front of the server')
    .int()
    .min(0)
    .default(0),
});

function parseEnvironment(schema, environment) {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value,
  );
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${issue.path[0]} ${issue.message}`,
    );
    throw new OperatorError(
      ['Invalid settings (see .env.sample):', ...lines].join('\n'),
    );
  }
  return result.data;
}

/** Returns process.env, completed from ./.env when that file exists. */
export function loadEnvironment() {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  return process.env;
}

export function parseDatabaseUrl(environment) {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function parseSettings(environment) {
  const variables = parseEnvironment(serverSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    faxAddress: variables.FAX_ADDRESS,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUST_PROXY,
  };
}
