const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const LINE_BREAK_PATTERN = /\r\n|\r|\n/g;

interface EmailMessage {
  address: string;
  subject: string;
  body: string;
}

/** encodeURIComponent throws on an unpaired surrogate, so each one becomes U+FFFD first. */
function encodeText(text: string): string {
  return encodeURIComponent(
    text.replace(SURROGATE_PATTERN, match => (match.length === 2 ? match : '\uFFFD')),
  );
}

/** Returns an RFC 6068 URL in which no character of a field can start another field. */
export function buildMailtoUrl({ address, subject, body }: EmailMessage): string {
  const encodedAddress = encodeText(address).replace('%40', '@');
  const encodedSubject = encodeText(subject.replace(LINE_BREAK_PATTERN, ' '));
  const encodedBody = encodeText(body.replace(LINE_BREAK_PATTERN, '\r\n'));
  return `mailto:${encodedAddress}?subject=${encodedSubject}&body=${encodedBody}`;
}
