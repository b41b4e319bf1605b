// A throwaway S3 store. Needs SeaweedFS's `weed` on PATH.
import type { ChildProcess } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { freePort, startProcess, stopProcess } from './process';

export const S3_CREDENTIALS = {
  AWS_ACCESS_KEY_ID: 'signage',
  AWS_SECRET_ACCESS_KEY: 'signage-test',
};

export type TestS3 = { endpoint: string; process: ChildProcess; stop: () => Promise<void> };

export async function startS3(): Promise<TestS3> {
  const folder = mkdtempSync(join(tmpdir(), 'signage-s3-'));
  const port = await freePort();
  const args = [
    'server',
    `-dir=${folder}`,
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=1024',
    '-volume.max=2000',
    '-s3',
    `-s3.port=${port}`,
    `-s3.port.grpc=${await freePort()}`,
    '-s3.port.iceberg=0',
  ];
  for (const part of ['master', 'volume', 'filer']) {
    args.push(`-${part}.port=${await freePort()}`, `-${part}.port.grpc=${await freePort()}`);
  }

  const endpoint = `http://127.0.0.1:${port}`;
  const client = new S3Client({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: {
      accessKeyId: S3_CREDENTIALS.AWS_ACCESS_KEY_ID,
      secretAccessKey: S3_CREDENTIALS.AWS_SECRET_ACCESS_KEY,
    },
  });
  let attempt = 0;
  // It answers before its volumes take writes, so only a write shows that it is ready.
  const probe = async () => {
    const Bucket = `ready-${attempt++}`;
    await client.send(new CreateBucketCommand({ Bucket }));
    await client.send(new PutObjectCommand({ Bucket, Key: 'probe', Body: 'probe' }));
  };
  const child = await startProcess('weed', args, probe, {
    cwd: folder,
    env: { ...process.env, ...S3_CREDENTIALS },
  });
  client.destroy();

  return {
    endpoint,
    process: child,
    async stop() {
      await stopProcess(child, 'SIGKILL');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
