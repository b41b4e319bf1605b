import { expect, test, vi } from 'vitest';
import { Refusal } from '../client';
import { Commands } from '../commands';

/** One life of the page. `disk` outlasts it. */
function life(disk = { records: [] }) {
  const reports = [];
  const request = vi.fn(
    async (_, { params, body }) => reports.push(`${params.id} ${body.state}`) > 0,
  );
  const actions = { restart: vi.fn(), refresh: vi.fn(), identify: vi.fn() };
  const save = vi.fn(async (records) => (disk.records = structuredClone(records)));
  const commands = new Commands({ request }, actions, structuredClone(disk.records), save);
  return { commands, actions, reports, request, save, disk };
}

test('a command that arrives twice at once runs once', async () => {
  const { commands, actions, reports } = life();
  const command = { id: 'a', kind: 'identify' };
  await Promise.all([commands.run(command), commands.run(command)]);
  expect(actions.identify).toHaveBeenCalledOnce();
  expect(reports).toEqual(['a done']);
});

test('a restart is reported after it, and is not repeated when delivered again', async () => {
  const command = { id: 'r', kind: 'restart' };
  const first = life();
  await first.commands.run(command);
  expect([first.actions.restart.mock.calls.length, first.reports]).toEqual([1, []]);
  const second = life(first.disk);
  await second.commands.run(command);
  await second.commands.report();
  expect([second.actions.restart.mock.calls.length, second.reports]).toEqual([0, ['r done']]);
});

test('a restart that cannot be recorded fails rather than risk a loop', async () => {
  const { commands, actions, reports, save } = life();
  save.mockRejectedValue(new Error('full'));
  await commands.run({ id: 'r', kind: 'restart' });
  expect([actions.restart.mock.calls.length, reports]).toEqual([0, ['r failed']]);
});

test('a report waits out a proxy’s refusal, but not the server’s', async () => {
  const { commands, actions, reports, request } = life();
  actions.refresh.mockRejectedValue(new Error('offline'));
  request.mockRejectedValueOnce(new Refusal(404, undefined));
  await commands.run({ id: 'a', kind: 'refresh' });
  await commands.report();
  request.mockRejectedValueOnce(new Refusal(404, 'not_found'));
  await commands.run({ id: 'b', kind: 'identify' });
  await commands.report();
  expect(reports).toEqual(['a failed']);
});
