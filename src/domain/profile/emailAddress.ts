import { z } from 'zod';

const emailSchema = z
  .email({ pattern: z.regexes.unicodeEmail })
  .regex(/^[^,;<>]+@[^,;<>.]+(\.[^,;<>.]+)+$/);

/** Returns the one address in `text`, which may be pasted as "Name <address>" or a mailto link. */
export function parseEmailAddress(text: string): string | undefined {
  const cleanText = text.replace(/\p{Cf}/gu, '').trim();
  const address = /^[^<>]*<([^<>]+)>$/.exec(cleanText)?.[1] ?? cleanText.replace(/^mailto:/i, '');
  return emailSchema.safeParse(address).data;
}
