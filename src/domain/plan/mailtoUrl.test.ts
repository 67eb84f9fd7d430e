import fc from 'fast-check';

import { buildMailtoUrl } from './mailtoUrl';

function parseBuiltUrl(overrides) {
  const message = { address: 'ruth@example.com', subject: 'Plan', body: 'Text', ...overrides };
  const url = new URL(buildMailtoUrl(message));
  return { address: decodeURIComponent(url.pathname), ...Object.fromEntries(url.searchParams) };
}

test('keeps &, %, +, # and emoji in the subject and the body as text', () => {
  const text = 'Mac & cheese 100% + #1 🍲 &bcc=other@example.com';

  expect(parseBuiltUrl({ subject: text, body: text })).toEqual({
    address: 'ruth@example.com',
    subject: text,
    body: text,
  });
});

test('keeps ?, & and % in the address as text', () => {
  const address = 'a?cc=b&c%40d+e@example.com';

  expect(parseBuiltUrl({ address })).toEqual({ address, subject: 'Plan', body: 'Text' });
});

test('writes each line break of the body as CRLF', () => {
  expect(parseBuiltUrl({ body: 'a\nb\r\nc\rd' }).body).toBe('a\r\nb\r\nc\r\nd');
});

test('replaces a line break in the subject with a space', () => {
  expect(parseBuiltUrl({ subject: 'Plan\r\nBcc: other' }).subject).toBe('Plan Bcc: other');
});

test('replaces an unpaired surrogate with U+FFFD', () => {
  expect(parseBuiltUrl({ body: 'Stew \uD83C' }).body).toBe('Stew \uFFFD');
});

test('builds exactly the fields address, subject and body from arbitrary text', () => {
  const codeUnit = fc.nat(0xffff).map(code => String.fromCharCode(code));
  const text = fc.oneof(fc.string(), fc.string({ unit: codeUnit }));

  fc.assert(
    fc.property(fc.record({ address: text, subject: text, body: text }), message => {
      expect(Object.keys(parseBuiltUrl(message))).toEqual(['address', 'subject', 'body']);
    }),
    { seed: 1 },
  );
});
