import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildEntry, TODAY } from '../../dev/sampleData/builders';
import { selectProfile, selectTargetsOnDate } from '../../src/store/profile/profileSlice';
import { buildDocument, createBackup } from '../support/backupFiles';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp';

async function openProfileLink(name, options = {}) {
  const app = await renderApp(options);
  await pressControl('tab', 'Profile');
  await pressButton(name);
  return app;
}

describe('Macro Targets', () => {
  test('check 11: 2,000 kcal with 200 g protein, 300 g carbs and 100 g fat shows the mismatch warning', async () => {
    await openProfileLink(/^Macro Targets/);

    await enterText('Calories', '2000');
    await enterText('Protein', '200');
    await enterText('Carbs', '300');
    await enterText('Fat', '100');

    expect(screen.getByRole('alert')).toHaveTextContent(/Your macros add up to 2,900 kcal/);
  });

  test('shows a caution for a target of 1,000 kcal', async () => {
    await openProfileLink(/^Macro Targets/);

    await enterText('Calories', '1000');

    expect(screen.getByText('That is a very low target')).toBeOnTheScreen();
  });

  test('refuses a target of 799 kcal', async () => {
    await openProfileLink(/^Macro Targets/);
    await enterText('Calories', '799');

    await pressButton('Save targets');

    expect(screen.getByText('Enter a number from 800 to 6,000.')).toBeOnTheScreen();
  });

  test('fills the suggested calories on Use suggested', async () => {
    await openProfileLink(/^Macro Targets/);

    await pressButton('Use suggested');

    expect(screen.getByLabelText('Calories')).toHaveDisplayValue('2340');
  });

  test('stores a water override typed in fl oz as millilitres', async () => {
    const { store } = await openProfileLink(/^Macro Targets/, { profile: { units: 'imperial' } });
    await act(async () =>
      fireEvent(screen.getByLabelText('Set my own water goal'), 'valueChange', true),
    );
    await enterText('Water per day', '100');

    await pressButton('Save targets');

    expect(selectTargetsOnDate(store.getState(), TODAY)).toMatchObject({
      waterMl: 2957,
      waterOverride: true,
    });
  });

  test('keeps an unedited water override of 2,500 ml when the units are imperial', async () => {
    const { store } = await openProfileLink(/^Macro Targets/, {
      profile: { units: 'imperial' },
      targets: { waterMl: 2500, waterOverride: true },
    });

    await pressButton('Save targets');

    expect(selectTargetsOnDate(store.getState(), TODAY).waterMl).toBe(2500);
  });

  test('shows no macro share while a macro field is empty', async () => {
    await openProfileLink(/^Macro Targets/);

    await enterText('Carbs', '');

    expect(screen.getByText('Protein –')).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  test('shows the recomputed water goal after the weight is edited', async () => {
    await openProfileLink(/^Weight and height/);
    await enterText('Weight', '80');

    await pressButton('Save');

    expect(screen.getByText(/3,150 ml water/)).toBeOnTheScreen();
  });

  test('keeps the stored height when only the weight is edited in imperial units', async () => {
    const { store } = await openProfileLink(/^Weight and height/, {
      profile: { units: 'imperial', heightCm: 171 },
    });
    await enterText('Weight', '160');

    await pressButton('Save');

    expect(selectProfile(store.getState()).heightCm).toBe(171);
  });

  test('asks before an edited answer is discarded', async () => {
    await openProfileLink(/^Name/);
    await enterText('Name or nickname', 'Ruth');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('check 12: True Black gives a #000000 background on all tabs', async () => {
    await openProfileLink(/^Settings/);

    await pressControl('radio', 'True Black');
    await pressButton('Back');

    expect(screen.getByTestId('tab-bar')).toHaveStyle({ backgroundColor: '#000000' });
    for (const tab of ['Home', 'Log', 'Profile', 'Plan']) {
      await pressControl('tab', tab);
      expect(screen.getByTestId('screen')).toHaveStyle({ backgroundColor: '#000000' });
    }
  });

  test('stores a pasted plan email without its display name', async () => {
    const { store } = await openProfileLink(/^Settings/);
    await pressButton(/^Plan email/);
    await enterText('Email address', 'Home <plan@example.com> ');

    await pressButton('Save');

    expect(selectProfile(store.getState()).planEmail).toBe('plan@example.com');
  });

  test('disables deletion until DELETE is typed', async () => {
    await openProfileLink(/^Settings/);
    await pressButton('Delete all data');

    await enterText('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('deletes every file and the anonymous user while offline, and returns to Welcome', async () => {
    const { services } = await openProfileLink(/^Settings/, {
      diary: { foods: [buildEntry({ photoUri: 'photos/a.jpg' })] },
      files: { 'photos/a.jpg': 'AAAA', 'cache/picked.jpg': 'AAAA', 'auth/user': 'AAAA' },
    });
    await act(async () => services.network.setOnline(false));
    await pressButton('Delete all data');
    await enterText('Type DELETE to confirm', 'DELETE');

    await pressButton('Delete everything');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect([...services.fileSystem.files.keys()]).toEqual([]);
    expect(services.auth.signOut).toHaveBeenCalled();
  });
});

describe('restore', () => {
  test('opens Home with the backed-up diary after the preview is confirmed on Welcome', async () => {
    const { content } = await createBackup({ diary: { foods: [buildEntry()] } });
    const { services } = await renderApp({ isFreshInstall: true });
    services.documentPicker.pickDocument.mockResolvedValue(buildDocument(services, content));
    await pressButton('Restore from a backup');

    await pressButton('Restore');

    expect(screen.getByRole('progressbar', { name: 'Calories' })).toHaveAccessibilityValue({
      text: '130 of 2,100 kcal',
    });
  });

  test('warns that the current data is replaced when a profile exists', async () => {
    const { content } = await createBackup({});
    const { services } = await openProfileLink(/^Settings/);
    services.documentPicker.pickDocument.mockResolvedValue(buildDocument(services, content));

    await pressButton(/^Restore a backup/);

    expect(screen.getByRole('alert')).toHaveTextContent(/This replaces your current data/);
  });

  test('names the cause when the file is not a backup', async () => {
    const { services } = await openProfileLink(/^Settings/);
    services.documentPicker.pickDocument.mockResolvedValue(
      buildDocument(services, Buffer.from('text')),
    );

    await pressButton(/^Restore a backup/);

    expect(screen.getByText('This is not a Good Portion backup')).toBeOnTheScreen();
  });
});
