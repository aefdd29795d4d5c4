import { z } from 'zod';
import { toBaht, toSatang } from '../money.js';
import { normaliseSymbol, tickerOf } from '../tickers.js';

export const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
const MAX_BAHT = 10_000_000_000;

/** A positive amount of baht, read as satang. */
export const baht = z
  .number()
  .positive('amountPositive')
  .max(MAX_BAHT)
  .refine((amount) => toBaht(toSatang(amount)) === amount, 'amountDecimals')
  .meta({ multipleOf: 0.01, description: 'Baht' })
  .transform(toSatang);

export const symbol = z
  .string()
  .max(40)
  .meta({ description: 'A ticker, in any letter case' })
  .transform(normaliseSymbol)
  .refine(tickerOf, 'symbolUnknown');

export const id = z.string().regex(/^[\w.:-]{1,120}$/);

export const idParams = z.object({ id });

/** An ISO 8601 time with its offset, read as a Date. */
export const instant = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

export const page = z.object({
  cursor: z.string().max(400).optional().meta({ description: 'The `next` of the page before' }),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .default(PAGE_SIZE)
    .meta({ description: `No page holds more than ${MAX_PAGE_SIZE}` })
    .transform((limit) => Math.min(limit, MAX_PAGE_SIZE)),
});

// Control characters, half a surrogate pair, and marks that reverse the text around.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

/** A user's own words, on one line and at most `max` code points. Null or a blank text is null. */
export const plainText = (max) =>
  z
    .string()
    .meta({ maxLength: max })
    .nullable()
    .transform(
      (text) => text?.replace(/\s+/g, ' ').replace(UNPRINTABLE, '').trim().normalize('NFC') || null,
    )
    .superRefine((text, context) => {
      if ([...(text ?? '')].length > max) {
        context.addIssue({ code: 'too_big', origin: 'string', maximum: max });
      }
    });
