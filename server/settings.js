import { join } from 'node:path';

import { config } from 'dotenv';
import { z } from 'zod/v3';

function setting(isValid, example) {
  return z
    .string({ message: `is not set. Set it to something like ${example}` })
    .refine(isValid, `is not valid. It should look like ${example}`);
}

const isUrl = (protocol) => (value) => protocol.test(value) && URL.canParse(value);
const isPort = (value) => /^\d+$/.test(value) && Number(value) <= 65535;

const environmentSchema = z.object({
  DATABASE_URL: setting(isUrl(/^postgres(ql)?:\/\//), 'postgres://user:password@host:5432/name'),
  SMTP_URL: setting(isUrl(/^smtps?:\/\//), 'smtps://user:password@mail.example.com:465'),
  MAIL_FROM: setting((value) => value.includes('@'), '"Forewhisker <hello@example.com>"'),
  PORT: setting(isPort, '4000').default('4000'),
});

/** The process's environment, with what it lacks filled in from `.env` in the project's root. */
export function loadEnvironment() {
  const fromFile = {};
  config({ path: join(import.meta.dirname, '../.env'), processEnv: fromFile, quiet: true });
  return { ...fromFile, ...process.env };
}

/** Gives `{ settings }`, or `{ problems }`: a line for each setting, never quoting its value. */
export function readSettings(environment) {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) return { problems: error.issues.map(({ path, message }) => `${path[0]} ${message}`) };

  return {
    settings: {
      databaseUrl: data.DATABASE_URL,
      mail: { url: data.SMTP_URL, from: data.MAIL_FROM },
      port: Number(data.PORT),
    },
  };
}
