import { parseEmailAddress } from './emailAddress';
import { getRegionDefaults } from './regionDefaults';
import { toggleGoal, togglePreference } from './selections';

test('selecting maintain removes lose_fat and gain_muscle', () => {
  expect(toggleGoal(['lose_fat', 'gain_muscle', 'performance'], 'maintain')).toEqual([
    'performance',
    'maintain',
  ]);
});

test('selecting vegan removes pescatarian', () => {
  expect(togglePreference(['pescatarian', 'high_protein'], 'vegan')).toEqual([
    'high_protein',
    'vegan',
  ]);
});

test.each([
  ['en-US', 'imperial', 'USD'],
  ['en-GB', 'metric', 'GBP'],
  ['de-DE', 'metric', 'EUR'],
  ['en', 'metric', 'USD'],
])('locale %s defaults to %s units and %s', (locale, units, currency) => {
  expect(getRegionDefaults(locale)).toEqual({ units, currency });
});

test.each([' plan@example.com ', 'Home <plan@example.com>', 'mailto:plan@example.com'])(
  'extracts the address from "%s"',
  text => {
    expect(parseEmailAddress(text)).toBe('plan@example.com');
  },
);

test.each(['plan', 'plan@example', 'a@example.com, b@example.com', 'a@example.com\nBcc: b'])(
  'rejects the address "%s"',
  text => {
    expect(parseEmailAddress(text)).toBeUndefined();
  },
);
