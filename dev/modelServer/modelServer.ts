import { createHash } from 'node:crypto';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  DEFAULT_SCENARIO,
  EMPTY_REPLY,
  SCENARIO_PATH,
  SCENARIOS,
  type ScriptedReply,
} from './scenarios';

async function sendReply(response: ServerResponse, reply: ScriptedReply): Promise<void> {
  const { status = 200, content = null, refusal = null, finishReason = 'stop' } = reply;
  await sleep(reply.delayMs);
  response.writeHead(status, { 'Content-Type': 'application/json' }).flushHeaders();
  if (reply.isStalled) {
    return;
  }
  const message = { role: 'assistant', content, refusal };
  const completion = {
    object: 'chat.completion',
    choices: [{ index: 0, finish_reason: finishReason, message }],
  };
  response.end(
    JSON.stringify(status === 200 ? completion : { error: { message: 'Scripted error' } }),
  );
}

/**
 * A Chat Completions server that recognises nothing. It answers a photo from the current scenario
 * and ingredient lines with no items. A POST of a name to SCENARIO_PATH selects the scenario.
 */
export function createModelServer(initialScenario = DEFAULT_SCENARIO): Server {
  let scenario = initialScenario;
  const requestCountByImageHash = new Map<string, number>();

  function buildReply(body: string): ScriptedReply {
    const imageUrl = /"url":"(data:image\/[^"]*)"/.exec(body)?.[1];
    if (!imageUrl) {
      return EMPTY_REPLY;
    }
    const imageHash = createHash('sha256').update(imageUrl).digest('hex');
    const estimateIndex = requestCountByImageHash.get(imageHash) ?? 0;
    requestCountByImageHash.set(imageHash, estimateIndex + 1);
    return scenario(estimateIndex);
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const body = await readText(request);
    if (request.url === '/chat/completions') {
      return sendReply(response, buildReply(body));
    }
    const selectedScenario = request.url === SCENARIO_PATH ? SCENARIOS.get(body) : undefined;
    scenario = selectedScenario ?? scenario;
    response.writeHead(selectedScenario ? 204 : 404, { 'Access-Control-Allow-Origin': '*' }).end();
  }

  return createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
}
