import {
  addRecentWorkout,
  getWorkoutIllustration,
  listWorkoutSuggestions,
  type RecentWorkout,
} from './workoutTypes';

function buildRecentWorkout(type: string, minutes = 30): RecentWorkout {
  return { type, minutes, intensity: 'medium' };
}

test('replaces a recent workout whose type differs only in case', () => {
  const recentWorkouts = [buildRecentWorkout('Tennis'), buildRecentWorkout('rowing', 20)];

  expect(addRecentWorkout(recentWorkouts, buildRecentWorkout('Rowing', 45))).toEqual([
    buildRecentWorkout('Rowing', 45),
    buildRecentWorkout('Tennis'),
  ]);
});

test('drops the oldest type when a seventh is added', () => {
  const recentWorkouts = [...'FEDCBA'].map(type => buildRecentWorkout(type));

  const types = addRecentWorkout(recentWorkouts, buildRecentWorkout('G')).map(({ type }) => type);

  expect(types).toEqual([...'GFEDCB']);
});

test('suggests a type once, and first, when it is both recent and common', () => {
  const suggestions = listWorkoutSuggestions(
    [buildRecentWorkout('walking')],
    ['Running', 'Walking'],
  );

  expect(suggestions.map(({ type }) => type)).toEqual(['walking', 'Running']);
});

test.each([
  ['Easy run', 'running-shoe'],
  ['MOUNTAIN BIKING', 'bicycle'],
  ['Crunches', 'flexed-biceps'],
])('illustrates type "%s" with %s', (type, expectedIllustration) => {
  expect(getWorkoutIllustration(type)).toBe(expectedIllustration);
});
