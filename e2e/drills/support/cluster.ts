// Three servers, started at once on an empty PostgreSQL and an empty S3 store, behind nginx.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { startPostgres } from '../../../server/testing/services/postgres';
import { freePort, startProcess, stopProcess } from '../../../server/testing/services/process';
import { S3_CREDENTIALS, startS3 } from '../../../server/testing/services/s3';
import { atEnd, folder, startNode } from './site';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

const TEMP_PATHS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

/** Each request goes to the next server in turn. `x-node` says which one answered. */
async function startNginx(upstreams: string[]): Promise<string> {
  const origin = `http://127.0.0.1:${await freePort()}`;
  const config = join(folder, 'nginx.conf');
  writeFileSync(
    config,
    `daemon off; master_process off; pid nginx.pid; error_log stderr emerg;
    events { worker_connections 8192; }
    http {
      access_log off;
      ${TEMP_PATHS.map((name) => `${name}_temp_path ${name};`).join(' ')}
      map $http_upgrade $connection_upgrade { default upgrade; '' ''; }
      upstream signage {
        ${upstreams.map((url) => `server ${new URL(url).host} max_fails=0;`).join(' ')}
        keepalive 64;
      }
      server {
        listen ${new URL(origin).host} backlog=4096;
        client_max_body_size 0;
        location / {
          proxy_pass http://signage;
          proxy_http_version 1.1;
          proxy_request_buffering off;
          proxy_buffering off;
          proxy_set_header Upgrade $http_upgrade;
          proxy_set_header Connection $connection_upgrade;
          proxy_set_header X-Forwarded-For $remote_addr;
          add_header X-Node $upstream_addr always;
        }
      }
    }`,
  );
  const nginx = await startProcess('nginx', ['-p', folder, '-c', config, '-e', 'stderr'], () =>
    fetch(`${origin}/health`),
  );
  atEnd(() => stopProcess(nginx, 'SIGKILL'));
  return origin;
}

export async function startCluster() {
  const postgres = await startPostgres();
  atEnd(postgres.stop);
  const s3 = await startS3();
  atEnd(s3.stop);

  const dataDirs = ['a', 'b', 'c'].map((name) => join(folder, name));
  const shared = { DATABASE_URL: postgres.url, S3_ENDPOINT: s3.endpoint, S3_BUCKET: 'signage' };
  const starting = dataDirs.map((DATA_DIR) =>
    startNode({ ...shared, ...S3_CREDENTIALS, DATA_DIR, TRUST_PROXY: '1' }),
  );
  // If one fails, the others must still get as far as being stopped.
  await Promise.allSettled(starting);
  const nodes = await Promise.all(starting);

  async function sql(text: string, values?: unknown[]) {
    const client = new pg.Client(postgres.url);
    await client.connect();
    return (await client.query(text, values).finally(() => client.end())).rows;
  }
  const origin = await startNginx(nodes.map((node) => node.origin));
  return { origin, nodes, dataDirs, postgres, s3, sql };
}
