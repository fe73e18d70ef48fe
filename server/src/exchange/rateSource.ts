import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { Currency, Day } from '@galet/contract/api';

export interface Rate {
  currency: string;
  /** Units per euro, as a decimal string. */
  rate: string;
  day: string;
}

export interface RateSource {
  latest(): Promise<Rate[]>;
}

const Quote = z.object({
  currency: Currency,
  rate: z.string().regex(/^(?=.*[1-9])\d{1,9}(\.\d{1,9})?$/),
});
const DayOfQuotes = z.object({ time: Day, Cube: z.array(z.unknown()) });
const Feed = z.object({
  Envelope: z.object({
    Cube: z.tuple([z.object({ Cube: z.array(DayOfQuotes) })]),
  }),
});

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  processEntities: false,
  isArray: name => name === 'Cube',
});

/** The latest day of a feed in the ECB's format. A currency without a usable rate is left out. */
export function parseEcbFeed(xml: string): Rate[] {
  const days = Feed.parse(parser.parse(xml, true)).Envelope.Cube[0].Cube;
  const latest = days.reduce((one, other) =>
    other.time > one.time ? other : one,
  );
  const rates = latest.Cube.flatMap(
    quote => Quote.safeParse(quote).data ?? [],
  ).map(quote => ({ ...quote, day: latest.time }));
  if (rates.length === 0) {
    throw new Error('The rate feed holds no rate');
  }
  return rates;
}

export function createEcbSource(url: string): RateSource {
  return {
    async latest() {
      const response = await fetch(url, {
        signal: AbortSignal.timeout(10_000),
      });
      if (!response.ok) {
        throw new Error(`The rate feed answered ${response.status}`);
      }
      return parseEcbFeed(await response.text());
    },
  };
}
