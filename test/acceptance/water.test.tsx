import { screen } from '@testing-library/react-native';

import { buildWaterEntry } from '../../dev/sampleData/builders';
import { enterText, pressButton, renderApp } from '../support/renderApp';

function expectWaterRing(text: string) {
  expect(screen.getByRole('progressbar', { name: 'Water' })).toHaveAccessibilityValue({ text });
}

async function addCustomAmount(text: string) {
  await pressButton('Add a custom amount');
  await enterText('Amount', text);
  await pressButton('Save');
}

test('check 2: with 0 ml logged, two taps on 500 ml put the ring at 1,000 ml', async () => {
  await renderApp();

  await pressButton('Add 500 ml');
  await pressButton('Add 500 ml');

  expectWaterRing('1,000 of 2,800\u00a0ml');
});

test('removes only the last amount when Undo is pressed', async () => {
  await renderApp({ diary: { water: [buildWaterEntry({ ml: 500 })] } });
  await pressButton('Add 250 ml');

  await pressButton('Undo');

  expectWaterRing('500 of 2,800\u00a0ml');
});

test('adds 1,250 ml when the custom amount is typed as "1,250 ml"', async () => {
  await renderApp();

  await addCustomAmount('1,250 ml');

  expectWaterRing('1,250 of 2,800\u00a0ml');
});

test('names the valid range when the custom amount is over the limit', async () => {
  await renderApp();

  await addCustomAmount('50000');

  expect(screen.getByText('Enter a number from 10 to 5,000.')).toBeOnTheScreen();
});

test('adds quick and custom amounts in fl oz when the units are imperial', async () => {
  await renderApp({ profile: { units: 'imperial' } });

  await pressButton('Add 16 fl oz');
  await addCustomAmount('12');

  expectWaterRing('28 of 95\u00a0fl\u00a0oz');
});
