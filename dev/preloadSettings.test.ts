import { afterEach, expect, it, vi } from 'vitest';

vi.mock('./postgres/address', () => ({
  devEnvironment: () => ({ MODEL_NAME: 'from-the-file' }),
}));
vi.mock('./postgres/databases', () => ({
  ensureDatabase: async () => 'postgres:///found',
}));

afterEach(() => vi.unstubAllEnvs());

it("puts development's settings and database in the environment", async () => {
  vi.stubEnv('MODEL_NAME', undefined);
  vi.stubEnv('DATABASE_URL', '');
  await import('./preloadSettings');
  expect(process.env.MODEL_NAME).toBe('from-the-file');
  expect(process.env.DATABASE_URL).toBe('postgres:///found');
});
