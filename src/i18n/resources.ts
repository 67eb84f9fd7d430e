import allergens from './en/allergens.json';
import analysis from './en/analysis.json';
import backup from './en/backup.json';
import barcode from './en/barcode.json';
import coaches from './en/coaches.json';
import coachMessages from './en/coachMessages.json';
import common from './en/common.json';
import diary from './en/diary.json';
import faith from './en/faith.json';
import fasts from './en/fasts.json';
import home from './en/home.json';
import household from './en/household.json';
import insights from './en/insights.json';
import logFood from './en/logFood.json';
import onboarding from './en/onboarding.json';
import plan from './en/plan.json';
import premium from './en/premium.json';
import profile from './en/profile.json';
import recipeImport from './en/recipeImport.json';
import reflections from './en/reflections.json';
import reminders from './en/reminders.json';
import settings from './en/settings.json';
import shopping from './en/shopping.json';
import streak from './en/streak.json';
import verdicts from './en/verdicts.json';
import water from './en/water.json';
import weeklyReview from './en/weeklyReview.json';

export const ENGLISH_RESOURCES = {
  allergens,
  analysis,
  backup,
  barcode,
  coaches,
  coachMessages,
  common,
  diary,
  faith,
  fasts,
  home,
  household,
  insights,
  logFood,
  onboarding,
  plan,
  premium,
  profile,
  recipeImport,
  reflections,
  reminders,
  settings,
  shopping,
  streak,
  verdicts,
  water,
  weeklyReview,
};
