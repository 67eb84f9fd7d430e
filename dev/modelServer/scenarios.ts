import { buildPlateItems, PLATES } from './plates';

export interface ScriptedReply {
  status?: number;
  /** The text of the assistant's message. */
  content?: string;
  refusal?: string;
  finishReason?: 'stop' | 'length';
  delayMs?: number;
  /** Sends the response headers and never the body. */
  isStalled?: boolean;
}

/** `estimateIndex` counts the earlier requests with the same image. */
export type Scenario = (estimateIndex: number) => ScriptedReply;

export const SCENARIO_PATH = '/scenario';
export const EMPTY_REPLY: ScriptedReply = { content: JSON.stringify({ items: [] }) };

function createPlateScenario(name: keyof typeof PLATES, delayMs = 0): Scenario {
  return estimateIndex => ({
    content: JSON.stringify({ items: buildPlateItems(PLATES[name], estimateIndex) }),
    delayMs,
  });
}

export const DEFAULT_SCENARIO = createPlateScenario('Peanut sauce bowl');

export const SCENARIOS = new Map<string, Scenario>([
  ['Peanut sauce bowl', DEFAULT_SCENARIO],
  ['Cooked breakfast', createPlateScenario('Cooked breakfast')],
  ['Unfamiliar stew', createPlateScenario('Unfamiliar stew')],
  ['Slow', createPlateScenario('Peanut sauce bowl', 12_000)],
  ['Timeout', () => ({ isStalled: true })],
  ['5xx', () => ({ status: 500 })],
  ['Invalid output', () => ({ content: JSON.stringify({ items: [{ name: 'rice', grams: -1 }] }) })],
  ['No food', () => EMPTY_REPLY],
]);
