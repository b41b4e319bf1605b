// The thread that runs sources. It starts with the first job, and ends when it has been idle.
import type { Worker } from 'node:worker_threads';
import { perServer } from '../platform/services';
import { startWorker } from '../platform/startWorker';
import type { SourceJob, SourceResult, SourceSettings } from './sources.worker';

const IDLE_MS = 300_000;

export const sourceThreadOf = perServer(({ settings, onStop }) => {
  const workerData: SourceSettings = {
    allowHosts: settings.fetchAllowHosts,
    contact: settings.supportEmail ?? settings.publicUrl,
    weatherUrl: settings.weatherUrl,
  };
  const waiting = new Map<number, (result: SourceResult) => void>();
  let worker: Worker | undefined;
  let idle: NodeJS.Timeout | undefined;
  let stopping = false;
  let lastId = 0;

  function endIfIdle(): void {
    if (waiting.size > 0) return;
    void worker?.terminate();
    worker = undefined;
  }

  function settle(id: number, result: SourceResult): void {
    waiting.get(id)?.(result);
    waiting.delete(id);
    clearTimeout(idle);
    idle = setTimeout(endIfIdle, stopping ? 0 : IDLE_MS).unref();
  }

  function start(): Worker {
    const started = startWorker('apps/sources', { workerData });
    started.on('message', ({ id, result }) => settle(id, result));
    started.on('error', (crash) => {
      worker = undefined;
      for (const id of waiting.keys()) settle(id, { crash });
    });
    started.unref();
    return started;
  }

  onStop(() => {
    stopping = true;
    endIfIdle();
  });

  return async (job: SourceJob): Promise<SourceResult> => {
    // A thread may use sharp only while the main thread keeps its libraries loaded.
    await import('sharp');
    return new Promise((resolve) => {
      waiting.set(++lastId, resolve);
      (worker ??= start()).postMessage({ id: lastId, job });
    });
  };
});
