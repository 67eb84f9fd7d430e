import { buildProfile, buildTargets, TODAY } from '../../../dev/sampleData/builders';

import { appendTargets, findTargetsOnDate, hasMacroMismatch } from './macroTargets';
import { suggestTargets } from './suggestedTargets';
import { calculateWaterGoalMl } from './waterGoal';

describe('calculateWaterGoalMl', () => {
  test.each([
    [70, 'moderate', ['maintain'], 2800],
    [70, 'light', ['lose_fat'], 2650],
    [80, 'active', ['performance', 'gain_muscle'], 4150],
    [35, 'sedentary', ['maintain'], 1500],
    [180, 'active', ['maintain'], 5000],
  ])('for %d kg, %s and %j returns %d', (weightKg, activity, goals, expectedMl) => {
    expect(calculateWaterGoalMl({ weightKg, activity, goals })).toBe(expectedMl);
  });
});

describe('suggestTargets', () => {
  // Mifflin-St Jeor gives 1,780 kcal at rest, and 2,759 kcal at moderate activity.
  const adult = buildProfile({ weightKg: 80, heightCm: 180, birthYear: 1997, sex: 'male' });

  test.each([
    [['maintain'], 2760, 96],
    [['performance'], 2760, 128],
    [['lose_fat'], 2350, 144],
    [['gain_muscle'], 3030, 144],
    [['lose_fat', 'gain_muscle'], 2760, 144],
  ])('for goals %j suggests %d kcal and %d g of protein', (goals, kcal, proteinG) => {
    expect(suggestTargets({ ...adult, goals }, TODAY)).toMatchObject({ kcal, proteinG });
  });

  test('assigns 30% of the calories to fat and the remainder to carbs', () => {
    expect(suggestTargets(adult, TODAY)).toMatchObject({ fatG: 92, carbsG: 387 });
  });

  test('uses age 35 and the midpoint constant when birthYear and sex are skipped', () => {
    expect(suggestTargets(buildProfile(), TODAY).kcal).toBe(2340);
  });

  test.each([
    ['a minor', { birthYear: 2011 }],
    ['a BMI under 18.5', { weightKg: 58 }],
  ])('suggests no deficit for %s', (_description, overrides) => {
    const profile = { ...adult, ...overrides };

    expect(suggestTargets({ ...profile, goals: ['lose_fat'] }, TODAY).kcal).toBe(
      suggestTargets(profile, TODAY).kcal,
    );
  });

  test('suggests at least 1,200 kcal', () => {
    const profile = buildProfile({
      weightKg: 45,
      heightCm: 148,
      birthYear: 1950,
      sex: 'female',
      activity: 'sedentary',
      goals: ['lose_fat'],
    });

    expect(suggestTargets(profile, TODAY).kcal).toBe(1200);
  });

  test('limits protein to 35% of the calories', () => {
    const { kcal, proteinG } = suggestTargets(
      { ...adult, weightKg: 180, activity: 'sedentary', goals: ['lose_fat'] },
      TODAY,
    );

    expect(proteinG * 4).toBeLessThanOrEqual(kcal * 0.35);
  });
});

describe('hasMacroMismatch', () => {
  test.each([
    [450, false],
    [451, true],
    [349, true],
  ])('for 2,000 kcal, 100 g of protein and %d g of carbs returns %s', (carbsG, expected) => {
    expect(hasMacroMismatch({ kcal: 2000, proteinG: 100, carbsG, fatG: 0 })).toBe(expected);
  });
});

describe('target history', () => {
  const history = appendTargets(
    [{ startDate: '2027-01-01', targets: buildTargets({ kcal: 2000 }) }],
    {
      startDate: TODAY,
      targets: buildTargets({ kcal: 2400 }),
    },
  );

  test.each([
    ['2026-12-01', 2000],
    ['2027-01-11', 2000],
    [TODAY, 2400],
  ])('on %s the target is %d kcal', (date, kcal) => {
    expect(findTargetsOnDate(history, date).kcal).toBe(kcal);
  });

  test.each([
    ['2027-01-11', 2000],
    [TODAY, 1800],
  ])('after a change with the clock set back, on %s the target is %d kcal', (date, kcal) => {
    const record = { startDate: '2026-06-01', targets: buildTargets({ kcal: 1800 }) };

    expect(findTargetsOnDate(appendTargets(history, record), date).kcal).toBe(kcal);
  });
});
