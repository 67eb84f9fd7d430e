import type { Page } from '@playwright/test';

import { TODAY } from '../../dev/sampleData/builders';
import { buildSampleFast } from '../../dev/sampleData/fasts';
import type { StoredData } from '../../dev/sampleData/storedData';
import type { Fast } from '../../src/domain/fasts/fast';
import { defineScenes, type Scene } from '../support/scenes';

const intention = 'For patience with the children, and for Mum’s recovery.';
const daniel = buildSampleFast('daniel', { createdAt: '2027-01-04T08:00', intention });
const completedDaniel = buildSampleFast('daniel', {
  id: 'past',
  createdAt: '2026-12-21T08:00',
  intention,
});
const timed = buildSampleFast('timed', { hours: { startMinute: 360, durationHours: 12 } });
const fridays = buildSampleFast('meatless_fridays', { createdAt: '2026-11-01T08:00' });
const lent = buildSampleFast('lent');
const longNamed = buildSampleFast('non_food', {
  id: daniel.id,
  abstinence: 'Late-night scrolling and video streaming',
  intention: intention.repeat(8),
});

function buildData(...fasts: Fast[]): StoredData {
  return { slices: { fasts: { fasts } } };
}

function buildDetailScene(fast: Fast): Scene {
  return { data: buildData(fast), route: ['FastDetail', { fastId: fast.id }] };
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

defineScenes('fasts', {
  empty: { data: {}, route: ['Fasts'] },
  list: {
    data: buildData(daniel, fridays, lent, completedDaniel),
    stressData: buildData(longNamed, timed),
    route: ['Fasts'],
  },
  home: { data: buildData(daniel), stressData: buildData(longNamed) },
  'editor-daniel': { data: {}, route: ['FastEditor', { kind: 'daniel' }] },
  'editor-lent': { data: {}, route: ['FastEditor', { kind: 'lent' }] },
  'editor-timed': {
    data: {},
    route: ['FastEditor', { kind: 'timed' }],
    prepare: page => clickButton(page, 'I understand, continue'),
  },
  'editor-non-food-error': {
    data: {},
    route: ['FastEditor', { kind: 'non_food' }],
    prepare: page => clickButton(page, 'Begin fast'),
  },
  caution: { data: {}, route: ['FastEditor', { kind: 'timed' }] },
  'detail-active': { ...buildDetailScene(daniel), stressData: buildData(longNamed) },
  'detail-timed': {
    ...buildDetailScene(timed),
    stressData: { ...buildData(timed), profile: { weightKg: 45 } },
  },
  'detail-paused': buildDetailScene(fridays),
  'detail-scheduled': buildDetailScene(lent),
  'detail-completed': buildDetailScene(completedDaniel),
  conflict: {
    data: { ...buildData(daniel), profile: { allergies: ['peanut'] } },
    stressData: {
      profile: { allergies: ['peanut', 'soy'] },
      slices: {
        fasts: { fasts: [timed] },
        household: {
          members: [
            { id: 'member-1', name: 'Bartholomew', portionFactor: 1, allergies: ['peanut'] },
          ],
        },
      },
    },
    route: ['ManualEntry', { date: TODAY }],
    prepare: page => page.getByLabel('Name').fill('Chicken satay'),
  },
  'end-dialog': { ...buildDetailScene(daniel), prepare: page => clickButton(page, 'End fast') },
});
