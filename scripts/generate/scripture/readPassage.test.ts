import fc from 'fast-check';

import { balanceQuotationMarks } from './quotationMarks';
import { readPassage } from './readPassage';

describe('readPassage', () => {
  test('joins the fragments of a range and omits the psalm title', () => {
    expect(readPassage('psalms_23_1-2')).toEqual({
      reference: 'Psalm 23:1–2',
      text: 'Yahweh is my shepherd: I shall lack nothing. He makes me lie down in green pastures. He leads me beside still waters.',
    });
  });

  test('separates the number of a book from its name', () => {
    expect(readPassage('1kings_19_7').reference).toBe('1 Kings 19:7');
  });

  test.each(['psalms_23_7', 'psalms_23_3-1', 'Psalm 23:1'])('throws a RangeError for id %s', id => {
    expect(() => readPassage(id)).toThrow(RangeError);
  });
});

describe('balanceQuotationMarks', () => {
  test.each([
    ['He said, “Come.', 'He said, “Come.”'],
    ['and rest.” They left.', '“and rest.” They left.'],
    ['“It is written, ‘Rest.', '“It is written, ‘Rest.’”'],
    ['rest.’ ”', '“‘rest.’ ”'],
    ['“First. “Second.”', '“First. “Second.”'],
    ['Moses’ hands didn’t fall.', 'Moses’ hands didn’t fall.'],
  ])('converts %s to %s', (text, expectedText) => {
    expect(balanceQuotationMarks(text)).toBe(expectedText);
  });

  test('keeps any text intact', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'“”‘’a. ') }), text => {
        expect(balanceQuotationMarks(text)).toContain(text);
      }),
      { seed: 5 },
    );
  });
});
