import { z } from 'zod';

import { wholeBetween } from '@/core/catalog/ranges';

import { POSTGRES_ADDRESS } from './database';

const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const settingsSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.string().transform(Number).pipe(wholeBetween(0, 65_535)).default(8791),
    DATABASE_URL: z.string().regex(POSTGRES_ADDRESS, 'must be a postgres:// address').optional(),
    DATABASE_FILE: z.string().default('leaderboard.sqlite'),
    OIDC_ISSUER: z.url({ protocol: /^https?$/, error: 'must be an https:// or http:// address' }).optional(),
    OIDC_AUDIENCE: z.string().optional(),
    REQUESTS_PER_MINUTE: z.string().transform(Number).pipe(wholeBetween(1, 1e9)).optional(),
    TRUST_PROXY: z
      .string()
      .refine(
        (list) => list.split(',').every((address) => proxy.safeParse(address.trim()).success),
        'must be addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
      )
      .optional(),
  })
  .refine((settings) => !settings.OIDC_ISSUER || settings.OIDC_AUDIENCE, {
    path: ['OIDC_AUDIENCE'],
    error: 'is needed with OIDC_ISSUER',
  });

/** Throws an error that names the first setting that is wrong. One that is empty is not set. */
export function readSettings(
  environment: Record<string, string | undefined>,
): z.infer<typeof settingsSchema> {
  const { data, error } = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (error) throw new Error(`${error.issues[0].path.join('.')}: ${error.issues[0].message}`);
  return data;
}
