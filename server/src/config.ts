import { z } from 'zod';

/** Its message names each bad setting, and is meant for the operator. */
export class ConfigError extends Error {}

export const wholeNumber = (least: number, most = Number.MAX_SAFE_INTEGER) =>
  z
    .string()
    .regex(/^\d+$/, 'must be a whole number, in digits only')
    .transform(Number)
    .pipe(
      z
        .number()
        .min(least, `must be at least ${least}`)
        .max(most, `must be at most ${most}`),
    );

/** A blank value counts as unset. Values stay out of messages: some are keys. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): z.output<Schema> {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const settings = schema.safeParse(given);
  if (settings.success) return settings.data;

  const problems = settings.error.issues.map(({ path: [key], message }) => {
    const name = String(key);
    return `${name} ${given[name] ? message : 'is not set'}.`;
  });
  throw new ConfigError(problems.join('\n'));
}

const serverSettings = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    HOST: z.string().optional(),
    PORT: wholeNumber(0, 65535).default(8787),
    TRUSTED_PROXY_HOPS: wholeNumber(0).default(0),
    AI_CALLS_PER_HOUR: wholeNumber(1).default(300),
    GEOCODE_CALLS_PER_MINUTE: wholeNumber(1).default(600),
    DAILY_TOKEN_BUDGET: wholeNumber(0).default(10_000_000),
    MODEL_SLOTS: wholeNumber(1).default(512),
    MAX_LIVE_ROUTES: wholeNumber(1).default(100),
    MAX_LIVE_UPLOADS: wholeNumber(1).default(10),
    SHUTDOWN_GRACE_SECONDS: wholeNumber(0, 3600).default(60),
  })
  .transform(env => ({
    databaseUrl: env.DATABASE_URL,
    host: env.HOST,
    port: env.PORT,
    trustedProxyHops: env.TRUSTED_PROXY_HOPS,
    aiCallsPerHour: env.AI_CALLS_PER_HOUR,
    geocodeCallsPerMinute: env.GEOCODE_CALLS_PER_MINUTE,
    dailyTokenBudget: env.DAILY_TOKEN_BUDGET,
    modelSlots: env.MODEL_SLOTS,
    maxLiveRoutes: env.MAX_LIVE_ROUTES,
    maxLiveUploads: env.MAX_LIVE_UPLOADS,
    shutdownGraceSeconds: env.SHUTDOWN_GRACE_SECONDS,
  }));

export type Config = z.output<typeof serverSettings>;

export const parseConfig = (env: NodeJS.ProcessEnv): Config =>
  parseSettings(serverSettings, env);
