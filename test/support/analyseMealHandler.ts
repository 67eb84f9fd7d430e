import { createAnalyseMealEndpoint } from '../../functions/src/analyseMeal/analyseMeal';
import { createHttpHandler } from '../../functions/src/http/httpHandler';

import { CROPPED_JPEG_BASE64 } from './FakeImageEditor';
import { buildModelItem } from './photoFixtures';

export const SERVER_NOW_MS = Date.parse('2027-01-12T12:00:00Z');
export const COMMON_FIELDS = {
  coachId: 'grace',
  goals: ['maintain'],
  allergies: [],
  locale: 'en-US',
};
export const PHOTO_BODY = { ...COMMON_FIELDS, imageBase64: CROPPED_JPEG_BASE64 };
export const LINES_BODY = {
  ...COMMON_FIELDS,
  ingredientLines: [
    '150 g grilled chicken breast',
    '1 cup cooked white rice',
    '2 tbsp peanut sauce',
  ],
};

/** The real analyseMeal handler, in process, over a mock model. */
export function createAnalyseMealHandler({ hasModel = true } = {}) {
  const model = {
    estimatePhoto: jest.fn().mockResolvedValue([buildModelItem()]),
    estimateLines: jest.fn().mockResolvedValue([]),
  };
  const handleRequest = createHttpHandler(
    createAnalyseMealEndpoint({
      getModel: () => (hasModel ? model : undefined),
      getNowMs: () => SERVER_NOW_MS,
    }),
    { verifyIdToken: async idToken => JSON.parse(idToken), logError: jest.fn() },
  );

  function postBody(body: unknown, { claims = {}, headers = {} } = {}) {
    const authorization = `Bearer ${JSON.stringify({ uid: 'user-1', ...claims })}`;
    return handleRequest({
      method: 'POST',
      body,
      query: {},
      headers: { authorization, ...headers },
    });
  }

  return { model, postBody };
}
