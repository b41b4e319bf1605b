// Against a stand-in for llama.cpp's chat endpoint. No real model runs here.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { SUGGESTIONS_UNAVAILABLE, layoutRoutes } from '@signage/core/layouts/api';
import { afterAll, expect, test } from 'vitest';
import { useServer } from '../../../testing/useServer';

let answer: { status: number; body: unknown };
let asked: unknown;
const model = createServer(async (request, response) => {
  asked = { path: request.url, body: await json(request) };
  response
    .writeHead(answer.status, { 'content-type': 'application/json' })
    .end(JSON.stringify(answer.body));
}).listen(0, '127.0.0.1');
await once(model, 'listening');
afterAll(() => void model.close());

const AI_URL = `http://127.0.0.1:${(model.address() as AddressInfo).port}/v1`;
const server = await useServer({ env: { AI_URL, AI_MODEL: 'local' } });
const owner = await server.signUp();

const says = (content: string) => ({
  status: 200,
  body: {
    object: 'chat.completion',
    choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }],
  },
});
const draft = (name: string, zone = {}) => ({
  name,
  width: 1920,
  height: 1080,
  zones: [{ x: 0, y: 0, w: 1920, h: 400, type: 'text', text: 'Soup £4.50', ...zone }],
});
const proposes = (...drafts: unknown[]) => says(JSON.stringify({ drafts }));
const suggest = () => owner.send(layoutRoutes.suggest, { body: { prompt: 'Soup £4.50 until 5' } });

test('asks with a JSON schema and returns the model’s drafts', async () => {
  answer = proposes(draft('A'), draft('B', { y: 300 }), draft('C', { y: 600 }));
  expect((await suggest()).body.drafts.map(({ name }) => name)).toEqual(['A', 'B', 'C']);
  expect(asked).toMatchObject({
    path: '/v1/chat/completions',
    body: {
      model: 'local',
      response_format: { type: 'json_schema', json_schema: { schema: { required: ['drafts'] } } },
    },
  });
});

test.each([
  ['an invented price', { text: 'Soup £5' }],
  ['an invented claim', { text: 'Vegan soup' }],
  ['faint text', { color: '#222222' }],
  ['tiny text', { font_size: 14 }],
  ['a zone off the canvas', { y: 900 }],
  ['media that was not offered', { type: 'media', ref_id: randomUUID() }],
  ['a repeat', {}],
])('replaces a draft with %s', async (_, fault) => {
  answer = proposes(draft('Good'), draft('Bad', fault), draft('Also good', { y: 300 }));
  const names = (await suggest()).body.drafts.map(({ name }) => name);
  expect(names).toEqual(['Good', 'Also good', 'Soup £4.50 until 5']);
});

test.each([
  [
    'is loading',
    {
      status: 503,
      body: { error: { code: 503, message: 'Loading model', type: 'unavailable_error' } },
    },
  ],
  ['stops halfway', says('{"drafts": [{"name"')],
  ['gives nothing usable', proposes(draft('Bad', { text: 'Free beer' }))],
])('says suggestions are unavailable when the model %s', async (_, reply) => {
  answer = reply;
  const { status, body } = await suggest();
  expect([status, body.message]).toEqual([503, SUGGESTIONS_UNAVAILABLE]);
});
