import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createModelServer } from '../../../dev/modelServer/modelServer';
import { SCENARIOS, type Scenario, type ScriptedReply } from '../../../dev/modelServer/scenarios';
import { buildModelItem } from '../../../test/support/photoFixtures';

import { createModelClient } from './modelClient';

const PHOTO_INPUT = { imageUrl: 'data:image/jpeg;base64,/9j/', note: 'ate half', locale: 'en-GB' };

let server: Server;

afterEach(() => server.close().closeAllConnections());

async function startModel(scenario?: Scenario, timeoutMs?: number) {
  const requestBodies: string[] = [];
  server = createModelServer(scenario).listen(0, '127.0.0.1');
  server.on('request', request => {
    const index = requestBodies.push('') - 1;
    request.on('data', chunk => (requestBodies[index] += chunk));
  });
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    requestBodies,
    client: createModelClient({ baseUrl, modelName: 'vision', apiKey: 'key' }, timeoutMs),
  };
}

function buildReply(...items: unknown[]): ScriptedReply {
  return { content: JSON.stringify({ items }) };
}

test('sends the image, note and locale with a strict schema and no sampling options', async () => {
  const { client, requestBodies } = await startModel();

  await client.estimatePhoto(PHOTO_INPUT);

  expect(JSON.parse(requestBodies[0])).toEqual({
    model: 'vision',
    messages: [
      { role: 'system', content: expect.any(String) },
      {
        role: 'user',
        content: [
          { type: 'image_url', image_url: { url: PHOTO_INPUT.imageUrl } },
          { type: 'text', text: '{"note":"ate half","locale":"en-GB"}' },
        ],
      },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: expect.objectContaining({ strict: true }),
    },
  });
});

test.each(['Peanut sauce bowl', 'Cooked breakfast', 'Unfamiliar stew'])(
  'scenario %s gives a different valid estimate on re-analysis',
  async name => {
    const { client } = await startModel(SCENARIOS.get(name));

    expect(await client.estimatePhoto(PHOTO_INPUT)).not.toEqual(
      await client.estimatePhoto(PHOTO_INPUT),
    );
  },
);

test('sends ingredient lines as JSON text', async () => {
  const { client, requestBodies } = await startModel();

  await client.estimateLines({ lines: ['1 platano'], locale: 'en' });

  expect(JSON.parse(requestBodies[0]).messages[1].content).toEqual([
    { type: 'text', text: '{"lines":["1 platano"],"locale":"en"}' },
  ]);
});

test.each<[string, ScriptedReply]>([
  ['a refusal', { refusal: 'Declined' }],
  ['truncated output', { content: '{"items":[', finishReason: 'length' }],
  ['fenced JSON', { content: '```json\n{"items":[]}\n```' }],
  [
    'one invalid item among valid ones',
    buildReply(buildModelItem(), buildModelItem({ grams: -1 })),
  ],
  ['a blank name', buildReply(buildModelItem({ name: ' ' }))],
  ['more energy than pure fat', buildReply(buildModelItem({ kcal: 2000 }))],
  ['macros above the weight', buildReply(buildModelItem({ proteinG: 150 }))],
])('rejects %s with model_invalid_output', async (_description, reply) => {
  const { client } = await startModel(() => reply);

  await expect(client.estimatePhoto(PHOTO_INPUT)).rejects.toMatchObject({
    code: 'model_invalid_output',
  });
});

test.each([401, 429, 500])('maps status %d to model_unavailable without a retry', async status => {
  const { client, requestBodies } = await startModel(() => ({ status }));

  await expect(client.estimatePhoto(PHOTO_INPUT)).rejects.toMatchObject({
    code: 'model_unavailable',
  });
  expect(requestBodies).toHaveLength(1);
});

test('rejects with model_timeout when the body stalls after the headers', async () => {
  const { client } = await startModel(() => ({ isStalled: true }), 500);

  await expect(client.estimatePhoto(PHOTO_INPUT)).rejects.toMatchObject({ code: 'model_timeout' });
});
