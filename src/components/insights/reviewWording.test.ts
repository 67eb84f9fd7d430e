import { COACH_IDS } from '../../domain/profile/profile';
import wording from '../../i18n/en/weeklyReview.json';

const { training, shortSleep } = wording.comparisons;
const MESSAGE_SETS = Object.entries({
  strength: wording.strength,
  suggestion: wording.suggestion,
  comparisons: { training, shortSleep },
}).flatMap(([section, topics]) =>
  Object.entries(topics).map(([topic, voices]) => ({
    key: `${section}.${topic}`,
    messages: COACH_IDS.map((coachId): string => voices[coachId]),
  })),
);

test.each(MESSAGE_SETS)('has five distinct messages for $key', ({ messages }) => {
  expect(new Set(messages.filter(Boolean)).size).toBe(5);
});

test.each(MESSAGE_SETS)('has the same placeholders in each voice of $key', ({ messages }) => {
  expect(new Set(messages.map(message => String(message.match(/{{\w+}}/g)))).size).toBe(1);
});

test('has no causal wording in a comparison', () => {
  expect(JSON.stringify([training, shortSleep])).not.toMatch(
    /because|caus|made you|makes you|due to|leads? to/i,
  );
});
