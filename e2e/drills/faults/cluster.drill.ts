// Three servers behind nginx: killed nodes, a PostgreSQL restart and a stalled S3 store.
import { beforeAll, expect, test } from 'vitest';
import { startCluster, type Cluster } from '../support/cluster';
import { SIZE } from '../support/plan';
import { checkOutcome, startWorkday, type Workday } from '../support/workday';

let cluster: Cluster;
let day: Workday;

beforeAll(async () => {
  cluster = await startCluster();
  day = await startWorkday(cluster.origin);
});

test('a stalled S3 store holds up uploads, and nothing else', async () => {
  const { crew } = day;
  await crew.after(1, 'sending');
  cluster.s3.process.kill('SIGSTOP');
  const { uploaded } = crew.counts;
  try {
    await crew.after(SIZE.stalledWrites, 'saved');
    expect(crew.counts.uploaded).toBe(uploaded);
  } finally {
    cluster.s3.process.kill('SIGCONT');
  }
  await day.expectRecovery();
});

test('the others take over from a killed node', async () => {
  for (const node of cluster.nodes.slice(0, SIZE.nodeKills)) {
    await day.worstMoment();
    await node.stop('SIGKILL');
    await day.crew.after(10, 'saved');
    await day.fleet.expectAllConnected();
    await node.restart('SIGKILL');
  }
});

test('PostgreSQL restarts, just as screens fall due to be marked offline', async () => {
  await day.fleet.passFiveMinutes();
  await day.crew.after(1, 'saving');
  await cluster.postgres.restart();
  await day.expectRecovery();
  // nginx would hide a process that had died of it.
  for (const { origin } of cluster.nodes) {
    await expect.poll(async () => (await fetch(`${origin}/health`)).status).toBe(200);
  }
});

checkOutcome(() => day);
