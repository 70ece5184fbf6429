import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const inServer = (path: string) =>
  fileURLToPath(new URL(`../../server/${path}`, import.meta.url));

const ENTRIES = {
  source: ['--import', 'tsx', inServer('src/main.ts')],
  built: [inServer('dist/main.js')],
};

export function buildServer() {
  execFileSync(process.execPath, [inServer('build.js')]);
}

/** The production entry in a process of its own, with only these settings. */
export function spawnServer(
  settings: NodeJS.ProcessEnv,
  entry: keyof typeof ENTRIES = 'source',
) {
  const child = spawn(process.execPath, ENTRIES[entry], {
    env: { HOST: '127.0.0.1', PORT: '0', ...settings },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  const url = new Promise<string>((resolve, reject) => {
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', function listen(text: string) {
        output += text;
        const port = /Listening on port (\d+)"/.exec(output)?.[1];
        if (!port) return;
        stream.off('data', listen);
        resolve(`http://127.0.0.1:${port}`);
      });
    }
    exitCode.then(() => reject(new Error(output)), reject);
  });

  return {
    pid: child.pid,
    /** Rejects with what the process printed, if it ends instead. */
    url,
    exitCode,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
