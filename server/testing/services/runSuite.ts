// `npm run test:postgres [-- FILES]`: the server's tests on PostgreSQL, and those that need S3.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './postgres';
import { S3_CREDENTIALS, startS3 } from './s3';

const postgres = await startPostgres();
try {
  const s3 = await startS3();
  const suite = spawn('npx', ['vitest', 'run', '--project', 'server', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...S3_CREDENTIALS,
      TEST_DATABASE_URL: postgres.url,
      TEST_S3_ENDPOINT: s3.endpoint,
    },
  });
  const [code] = await once(suite, 'exit');
  process.exitCode = code ?? 1;
  await s3.stop();
} finally {
  await postgres.stop();
}
