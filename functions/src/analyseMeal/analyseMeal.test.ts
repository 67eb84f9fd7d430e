import fc from 'fast-check';

import {
  MAX_IMAGE_BYTES,
  photoAnalysisResponseSchema,
  textAnalysisResponseSchema,
} from '../../../src/domain/api/analyseMeal';
import { COACH_IDS } from '../../../src/domain/profile/profile';
import {
  COMMON_FIELDS,
  createAnalyseMealHandler,
  LINES_BODY,
  PHOTO_BODY,
} from '../../../test/support/analyseMealHandler';
import { buildModelItem } from '../../../test/support/photoFixtures';
import { ApiError } from '../http/ApiError';

const IMAGE_URL = `data:image/jpeg;base64,${PHOTO_BODY.imageBase64}`;
const PARTLY_KNOWN_BODY = { ...COMMON_FIELDS, ingredientLines: ['100 g banana', '2 zxqvs'] };

function buildJpegOfSize(byteCount: number) {
  return Buffer.alloc(byteCount, 'ffd8ff', 'hex').toString('base64');
}

describe('a photo', () => {
  test('returns a response that the app accepts', async () => {
    const { body } = await createAnalyseMealHandler().postBody(PHOTO_BODY);

    expect(photoAnalysisResponseSchema.parse(body)).toMatchObject({
      items: [{ name: 'Banana', grams: 100 }],
      confidence: 0.8,
    });
  });

  test('reaches the model with only the note and the locale', async () => {
    const { model, postBody } = createAnalyseMealHandler();

    await postBody({ ...PHOTO_BODY, note: 'ate half', allergies: ['milk'] });

    expect(model.estimatePhoto).toHaveBeenCalledWith({
      imageUrl: IMAGE_URL,
      note: 'ate half',
      locale: 'en-US',
    });
  });

  test.each([
    [{ imageBase64: IMAGE_URL }, { imageUrl: IMAGE_URL }],
    [{ imageBase64: PHOTO_BODY.imageBase64.replace(/.{4}/g, '$&\r\n') }, { imageUrl: IMAGE_URL }],
    [{ locale: 'en_GB' }, { locale: 'en-GB' }],
    [{ locale: 'not a locale' }, { locale: 'en' }],
  ])('normalises %j to %j', async (fields, expectedInput) => {
    const { model, postBody } = createAnalyseMealHandler();

    await postBody({ ...PHOTO_BODY, ...fields });

    expect(model.estimatePhoto).toHaveBeenCalledWith(expect.objectContaining(expectedInput));
  });

  test('gets 422 when the model finds no food', async () => {
    const { model, postBody } = createAnalyseMealHandler();
    model.estimatePhoto.mockResolvedValue([]);

    expect(await postBody(PHOTO_BODY)).toMatchObject({
      status: 422,
      body: { code: 'no_food_detected' },
    });
  });

  test('gets 503 when no model is configured', async () => {
    const { postBody } = createAnalyseMealHandler({ hasModel: false });

    expect(await postBody(PHOTO_BODY)).toMatchObject({
      status: 503,
      body: { code: 'model_unavailable' },
    });
  });
});

describe('ingredient lines', () => {
  test('return USDA nutrients and the peanut allergen when no model is configured', async () => {
    const { body } = await createAnalyseMealHandler({ hasModel: false }).postBody(LINES_BODY);

    expect(textAnalysisResponseSchema.parse(body)).toMatchObject({
      items: [
        { nutrientSource: 'usda', grams: 150, nutrients: { proteinG: expect.closeTo(46, -0.5) } },
        { nutrientSource: 'usda', grams: 158, nutrients: { kcal: 205.4 } },
        { nutrientSource: 'usda', name: expect.stringMatching(/peanut/i) },
      ],
      allergensDetected: expect.arrayContaining(['peanut']),
    });
  });

  test('reach the model only when they are unresolved', async () => {
    const { model, postBody } = createAnalyseMealHandler();

    await postBody(LINES_BODY);
    await postBody(PARTLY_KNOWN_BODY);

    expect(model.estimateLines.mock.calls).toEqual([[{ lines: ['2 zxqvs'], locale: 'en-US' }]]);
  });

  test("take the model's item for an unresolved line", async () => {
    const { model, postBody } = createAnalyseMealHandler();
    model.estimateLines.mockResolvedValue([
      { lineIndex: 0, item: buildModelItem({ name: 'zxqv' }) },
    ]);

    expect((await postBody(PARTLY_KNOWN_BODY)).body).toMatchObject({
      lines: [{ item: { nutrientSource: 'usda' } }, { item: { nutrientSource: 'model' } }],
    });
  });

  test('keep an unresolved line without an item when the model fails', async () => {
    const { model, postBody } = createAnalyseMealHandler();
    model.estimateLines.mockRejectedValue(new ApiError('model_timeout', 'Timeout'));

    expect((await postBody(PARTLY_KNOWN_BODY)).body).toMatchObject({
      items: [{ grams: 100 }],
      lines: [{ line: '100 g banana' }, { line: '2 zxqvs', matchScore: 0 }],
    });
  });
});

test.each([
  ['a photo', PHOTO_BODY],
  ['ingredient lines', LINES_BODY],
])('the five coaches change only goalFit for %s', async (_description, body) => {
  const { postBody } = createAnalyseMealHandler();

  const responses = await Promise.all(
    COACH_IDS.map(coachId => postBody({ ...body, coachId }, { claims: { uid: coachId } })),
  );

  const results = responses.map(response => photoAnalysisResponseSchema.parse(response.body));
  expect(new Set(results.map(result => JSON.stringify({ ...result, goalFit: '' }))).size).toBe(1);
  expect(new Set(results.map(result => result.goalFit)).size).toBe(COACH_IDS.length);
});

test.each([
  ['an image of exactly 5 MB', { imageBase64: buildJpegOfSize(MAX_IMAGE_BYTES) }],
  ['200 lines', { ingredientLines: Array(200).fill('1 egg') }],
])('accepts %s', async (_description, fields) => {
  const { status } = await createAnalyseMealHandler().postBody({ ...COMMON_FIELDS, ...fields });

  expect(status).toBe(200);
});

test.each([
  ['neither an image nor lines', 'invalid_request', {}],
  ['both an image and lines', 'invalid_request', { ...PHOTO_BODY, ...LINES_BODY }],
  ['an unknown coach', 'invalid_request', { ...PHOTO_BODY, coachId: 'unknown' }],
  ['only empty lines', 'invalid_request', { ingredientLines: ['', ' '] }],
  ['text as the image', 'invalid_image', { imageBase64: btoa('plain text') }],
  ['an image with non-base64 characters', 'invalid_image', { imageBase64: '/9j/<html>' }],
  [
    'an image over 5 MB',
    'payload_too_large',
    { imageBase64: buildJpegOfSize(MAX_IMAGE_BYTES + 1) },
  ],
  ['201 lines', 'payload_too_large', { ingredientLines: Array(201).fill('1 egg') }],
])('refuses %s with %s before calling the model', async (_description, code, fields) => {
  const { model, postBody } = createAnalyseMealHandler();

  expect((await postBody({ ...COMMON_FIELDS, ...fields })).body).toMatchObject({ code });
  expect(model.estimatePhoto).not.toHaveBeenCalled();
});

test('answers an arbitrary value in any field with 200 or 400', async () => {
  const fieldNames = fc.constantFrom(...Object.keys({ ...PHOTO_BODY, ...LINES_BODY }), 'note');
  const text = fc.string({ unit: 'binary' });
  const values = fc.oneof(fc.jsonValue(), text, fc.array(text));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom<object>(PHOTO_BODY, LINES_BODY),
      fieldNames,
      values,
      async (body, name, value) => {
        const { status } = await createAnalyseMealHandler().postBody({ ...body, [name]: value });

        expect([200, 400]).toContain(status);
      },
    ),
    { seed: 1, numRuns: 400 },
  );
});
