import type { Page } from '@playwright/test';

import { TODAY, TOMORROW } from '../../dev/sampleData/builders';
import { buildSampleFast } from '../../dev/sampleData/fasts';
import type { StoredData } from '../../dev/sampleData/storedData';
import { ALLERGEN_IDS } from '../../src/domain/allergens/allergen';
import { generateWeek } from '../../src/domain/plan/generateWeek';
import { convertToTemplateMeals } from '../../src/domain/plan/templateSchedule';
import {
  buildPlanContext,
  buildPlannedMeal,
  buildUserRecipe,
  buildWeekRequest,
  PLAN_WEEK_START,
} from '../../test/support/planBuilders';
import { clickButton, clickControl } from '../support/preview';
import { defineScenes, type Scene } from '../support/scenes';

const SATURDAY = '2027-01-16';

const members = [
  { id: 'tom', name: 'Tom', portionFactor: 1.25, allergies: [] },
  { id: 'naomi', name: 'Naomi', portionFactor: 0.75, allergies: ['peanut'] },
];
const meals = generateWeek(
  buildWeekRequest({ budgetPerWeek: 15_000 }),
  buildPlanContext({ portionFactors: [1, 1.25, 0.75, 1], allergies: ['peanut'] }),
).meals.map(meal => (meal.date === SATURDAY ? { ...meal, templateId: 'match-day' } : meal));
const template = {
  id: 'match-day',
  name: 'Match day',
  meals: convertToTemplateMeals(meals.filter(meal => meal.date === SATURDAY)),
  scheduledDates: [SATURDAY],
};
const dinner = meals.find(meal => meal.date === TODAY && meal.slot === 'dinner');

const emptyData: StoredData = {
  profile: { householdSize: 4, units: 'imperial', planEmail: 'ruth@example.com' },
  targets: { kcal: 2000, proteinG: 85 },
  slices: { household: { members } },
};
const data: StoredData = {
  ...emptyData,
  slices: { household: { members }, plan: { meals, templates: [template] } },
};

const ownRecipe = {
  ...buildUserRecipe('own', ['1 kg lamb shoulder', '3 leeks', '100 g peanuts', '1 sachet zhug'], 4),
  title: 'Grandmother’s slow-cooked Sunday lamb with leeks and roasted peanuts',
};
const stressData: StoredData = {
  profile: { householdSize: 12, currency: 'CAD', preferences: ['vegetarian'] },
  slices: {
    household: {
      members: [
        { ...members[1], name: 'Maximiliana-Josephine Okonkwo', allergies: ['peanut', 'kiwi'] },
      ],
    },
    fasts: { fasts: [buildSampleFast('daniel')] },
    recipes: { recipes: [ownRecipe] },
    plan: {
      meals: meals.map(meal =>
        meal === dinner
          ? { ...meal, recipeId: ownRecipe.id, note: 'Take the lamb out of the freezer on Monday' }
          : meal,
      ),
      templates: [{ ...template, name: 'Tournament weekend with the whole team' }],
    },
  },
};

const DAY_ROUTE: Scene['route'] = ['Plan', { view: 'day' }];
const MEAL_ROUTE: Scene['route'] = ['PlannedMeal', { mealId: dinner?.id }];
const LIST_ROUTE: Scene['route'] = ['ShoppingList', { weekStart: PLAN_WEEK_START }];
const TEMPLATES_ROUTE: Scene['route'] = ['Templates', { date: TODAY }];

function clickButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) {
      await clickButton(page, name);
    }
  };
}

function searchRecipes(query: string) {
  return async (page: Page) => {
    await clickButton(page, 'Add dinner on Wednesday');
    await page.getByLabel('Search recipes or ingredients').fill(query);
  };
}

defineScenes('plan', {
  'week-empty': { data: emptyData, route: ['Plan'] },
  week: { data, stressData, route: ['Plan'] },
  'week-shortfall': {
    data: { profile: { householdSize: 5, budgetPerWeek: 6000 } },
    route: ['Plan'],
    prepare: clickButtons('Next week', 'Generate week'),
  },
  'week-shortage': {
    data: {
      profile: { allergies: [...ALLERGEN_IDS, 'onion', 'banana'], preferences: ['vegan'] },
    },
    route: ['Plan'],
  },
  'day-empty': { data: emptyData, route: DAY_ROUTE },
  day: { data, route: DAY_ROUTE },
  'day-warnings': { data: stressData, route: DAY_ROUTE },
  'picker-swap': { data, stressData, route: MEAL_ROUTE, prepare: clickButtons('Swap') },
  'picker-search': { data: emptyData, route: ['Plan'], prepare: searchRecipes('peanut') },
  'picker-no-match': { data: emptyData, route: ['Plan'], prepare: searchRecipes('xylophone') },
  'picker-preview': {
    data: emptyData,
    route: ['Plan'],
    prepare: async page => {
      await searchRecipes('red lentil dal')(page);
      await clickButton(page, /^Red lentil dal/);
    },
  },
  meal: { data, stressData, route: MEAL_ROUTE },
  'meal-missing': { data: emptyData, route: MEAL_ROUTE },
  'meal-note-only': {
    data: {
      slices: {
        plan: {
          meals: [
            buildPlannedMeal({ date: TOMORROW, recipeId: undefined, note: 'Dinner at church' }),
          ],
        },
      },
    },
    route: ['PlannedMeal', { mealId: 'meal' }],
  },
  'meal-note': { data, route: MEAL_ROUTE, prepare: clickButtons('Note') },
  'meal-move': { data, route: MEAL_ROUTE, prepare: clickButtons('Move', 'Friday, January 15') },
  email: { data, route: DAY_ROUTE, prepare: clickButtons('Email') },
  'email-unavailable': {
    data,
    options: { 'Mail app': 'Missing' },
    route: DAY_ROUTE,
    prepare: clickButtons('Email', 'Open mail app'),
  },
  'home-empty': { data: emptyData },
  home: { data, stressData, prepare: clickButtons(/^Log (?!food)/) },
  'shopping-empty': { data: emptyData, route: LIST_ROUTE },
  shopping: {
    data,
    stressData,
    route: LIST_ROUTE,
    prepare: page => page.getByRole('checkbox').first().click(),
  },
  'shopping-price': { data, route: LIST_ROUTE, prepare: clickButtons(/^Edit Carrots/) },
  'shopping-own-item': { data, route: LIST_ROUTE, prepare: clickButtons('Add an item') },
  'templates-empty': { data: emptyData, route: TEMPLATES_ROUTE },
  templates: { data, stressData, route: TEMPLATES_ROUTE },
  'template-applied': { data, route: TEMPLATES_ROUTE, prepare: clickButtons(/^Use on/) },
  'template-schedule': {
    data,
    route: TEMPLATES_ROUTE,
    prepare: clickButtons('Schedule', 'Saturday, January 23'),
  },
  'template-new': { data, route: ['TemplateEditor', {}], prepare: clickButtons('Save template') },
  'template-editor': { data, route: ['TemplateEditor', { templateId: template.id }] },
  household: { data, stressData, route: ['Household'] },
  'household-member': {
    data,
    route: ['Household'],
    prepare: page => clickControl(page, 'button', /^Naomi/),
  },
});
