import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin, ProxyOptions } from 'vite';
import { serveTextReader } from './serveTextReader';

const fromHere = (path: string) =>
  fileURLToPath(new URL(path, import.meta.url));

// The libraries' own web builds. We write no such files.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\/src\/.*\.tsx?$|ReanimatedSwipeable\.js$/,
      code: /react-native-reanimated/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

function proxyTo(apiUrl: string): Record<string, ProxyOptions> {
  return {
    '/api/': {
      target: apiUrl,
      rewrite: path => path.replace('/api', ''),
      configure(proxy) {
        // Passes a cut on; otherwise the browser would wait for ever.
        proxy.on('proxyRes', (upstream, _request, response) =>
          upstream.on('close', () => upstream.complete || response.destroy()),
        );
        proxy.on('error', (_error, _request, response) => response.destroy());
      },
    },
  };
}

export interface WebOptions {
  apiUrl?: string;
  port?: number;
  /** Where a build goes, and is served from. */
  outDir?: string;
  /** Without React's checks and warnings, as a phone's release build is. */
  release?: boolean;
}

export function createViteConfig({
  apiUrl,
  port,
  outDir,
  release = false,
}: WebOptions): InlineConfig {
  const server = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: apiUrl ? proxyTo(apiUrl) : undefined,
  };
  return {
    configFile: false,
    root: fromHere('./web'),
    cacheDir: fromHere('../.output/vite'),
    envDir: false,
    logLevel: 'warn',
    plugins: [{ ...worklets, enforce: 'pre' }, react(), serveTextReader],
    define: {
      __DEV__: String(!release),
      'process.env.NODE_ENV': JSON.stringify(
        release ? 'production' : 'development',
      ),
      global: 'globalThis',
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
      // Without this, moment and its locales resolve to different copies.
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        plugins: [worklets],
      },
    },
    worker: { format: 'es' },
    build: {
      outDir,
      emptyOutDir: true,
      minify: release,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes },
    },
    server: { ...server, warmup: { clientFiles: ['./main.tsx'] } },
    preview: server,
  };
}
