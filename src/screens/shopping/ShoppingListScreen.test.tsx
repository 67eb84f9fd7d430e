import { act, fireEvent, screen } from '@testing-library/react-native';

import { TODAY, TOMORROW } from '../../../dev/sampleData/builders';
import {
  buildPlannedMeal,
  buildUserRecipe,
  PLAN_WEEK_START,
} from '../../../test/support/planBuilders';
import {
  enterText,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import { saveMeals } from '../../store/plan/planThunks';
import { selectShoppingList } from '../../store/shopping/shoppingSelectors';

const soup = { ...buildUserRecipe('soup', ['2 onions']), title: 'Soup & bread, 100% 🍲' };
const dinner = buildPlannedMeal({ date: TODAY, recipeId: soup.id });
const slices = { recipes: { recipes: [soup] }, plan: { meals: [dinner] } };

describe('the shopping list', () => {
  async function openList(options = { slices }) {
    const app = await renderApp(options);
    await navigateTo('ShoppingList', { weekStart: PLAN_WEEK_START });
    return {
      ...app,
      getTotal: () => selectShoppingList(app.store.getState(), PLAN_WEEK_START).total,
      setServings: servings => act(() => app.store.dispatch(saveMeals([{ ...dinner, servings }]))),
    };
  }

  test('keeps an item checked and states that its quantity has increased', async () => {
    const { setServings } = await openList();
    await pressControl('checkbox', /^Onions/);

    setServings(2);

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(
      /Onions.*4.*it was 2/,
    );
  });

  test('keeps an item checked without a notice when its quantity decreases', async () => {
    const { setServings } = await openList();
    await pressControl('checkbox', /^Onions/);

    setServings(0.5);

    expect(screen.getByRole('checkbox', { checked: true })).not.toHaveTextContent(/it was/);
  });

  test('omits an item that the user already has from the total', async () => {
    const { getTotal } = await openList();

    await pressButton(/^Edit Onions/);
    fireEvent(screen.getByLabelText('I already have this'), 'valueChange', true);
    await pressButton('Save');

    expect(getTotal()).toBe(0);
  });

  test('applies a price typed with a symbol and a decimal comma', async () => {
    const { getTotal } = await openList();

    await pressButton(/^Edit Onions/);
    await enterText(/^Your shop’s price/, '$1,51');
    await pressButton('Save');

    expect(getTotal()).toBe(302);
  });

  test("lists the user's own item with its price", async () => {
    await openList();

    await pressButton('Add an item');
    await enterText('Item', 'Coffee');
    await enterText('Price', '8.5');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Edit Coffee, $8.50' })).toBeOnTheScreen();
  });

  test('states the extra cost of whole packs when the plan uses pantry staples', async () => {
    await openList({ slices: { plan: { meals: [buildPlannedMeal()] } } });

    expect(screen.getByText(/^Up to \$\d+\.\d\d more to restock/)).toBeOnTheScreen();
  });

  test('is shared as text grouped by aisle', async () => {
    const { services } = await openList();

    await pressButton('Share list');

    expect(services.sharing.shareText.mock.lastCall[0].text).toContain('Produce\n[ ] Onions, 2, $');
  });
});

describe('the plan email', () => {
  const profile = { planEmail: 'ruth@example.com' };

  async function openDay(options) {
    const { services, store } = await renderApp(options);
    await navigateTo('Plan', { view: 'day' });
    const { sharing } = services;
    return { store, sharing, getOpenedUrl: () => new URL(sharing.openUrl.mock.lastCall[0]) };
  }

  test('has one line for each meal and each grocery of a generated week', async () => {
    const { store, getOpenedUrl } = await openDay({ profile, now: `${PLAN_WEEK_START}T08:00` });
    await pressButton('Generate week');

    await pressButton('Email');
    await pressButton('Open mail app');

    const body = getOpenedUrl().searchParams.get('body');
    const { sections } = selectShoppingList(store.getState(), PLAN_WEEK_START);
    expect(body.match(/\skcal/g)).toHaveLength(store.getState().plan.meals.length);
    expect(body.match(/^\[ \]/gm)).toHaveLength(sections.flatMap(({ rows }) => rows).length);
  });

  test("states the household's servings to cook and to keep as leftovers", async () => {
    const lunch = {
      ...dinner,
      id: 'lunch',
      date: TOMORROW,
      slot: 'lunch',
      leftoverOfId: dinner.id,
    };
    await openDay({
      profile: { householdSize: 5 },
      targets: { kcal: 2000 },
      slices: { ...slices, plan: { meals: [{ ...dinner, servings: 1.25 }, lunch] } },
    });

    await pressButton('Email');

    expect(screen.getByText(/^Meal plan for/)).toHaveTextContent(
      /make 11¼ servings\) Put 5 servings in the fridge for lunch on Wednesday/,
    );
  });

  test('is addressed to the answer of the prompt when no address is set', async () => {
    const { getOpenedUrl } = await openDay({ slices });
    await pressButton('Email');

    await pressButton('Open mail app');
    await enterText(/address/i, 'tom@example.com');
    await pressButton('Save');

    expect(getOpenedUrl().pathname).toBe('tom@example.com');
  });

  test('reports a missing mail app', async () => {
    const { sharing } = await openDay({ profile, slices });
    sharing.openUrl.mockResolvedValue(false);
    await pressButton('Email');

    await pressButton('Open mail app');

    expect(screen.getByRole('alert', { name: /No mail app is set up/ })).toBeOnTheScreen();
  });

  test('can be copied after the system reports an opened mail app', async () => {
    const { sharing } = await openDay({ profile, slices });
    await pressButton('Email');
    await pressButton('Open mail app');

    await pressButton('Copy');

    expect(sharing.copyText.mock.lastCall[0]).toContain(`Dinner: ${soup.title}`);
  });
});
