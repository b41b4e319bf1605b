import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import { DIST, ROOT, RUNS_FROM_SOURCE } from './paths';

/** Starts `server/src/<name>.worker.ts`, or its bundle. `name` is such as `media/pdf`. */
export function startWorker(name: string, options: WorkerOptions = {}): Worker {
  if (!RUNS_FROM_SOURCE) {
    return new Worker(join(DIST, 'server', `${basename(name)}.worker.js`), options);
  }
  // A thread does not inherit its parent's TypeScript loader.
  const commonJs = createRequire(import.meta.url).resolve('tsx/esm/api');
  const loader = pathToFileURL(commonJs.replace(/cjs$/, 'mjs'));
  const source = pathToFileURL(join(ROOT, 'server', 'src', `${name}.worker.ts`));
  const script = `import(${JSON.stringify(loader)}).then((tsx) => {
    tsx.register();
    return import(${JSON.stringify(source)});
  })`;
  return new Worker(script, { ...options, eval: true, execArgv: [] });
}
