import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toEuroCents } from '@galet/server/exchange/rates';
import { parseEcbFeed } from '@galet/server/exchange/rateSource';

const FEED = `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="urn:example:gesmes" xmlns="urn:example:rates">
  <Cube>
    <Cube time="2027-01-07"><Cube currency="USD" rate="1.0900"/></Cube>
    <Cube time='2027-01-08'><Cube currency='USD' rate='1.1000'/><Cube currency='ISK' rate='N/A'/><Cube currency='JPY' rate='160'/></Cube>
  </Cube>
</gesmes:Envelope>`;

test("the latest day's usable rates are kept as written", () => {
  expect(parseEcbFeed(FEED.replaceAll('\n', '\r\n'))).toEqual([
    { currency: 'USD', rate: '1.1000', day: '2027-01-08' },
    { currency: 'JPY', rate: '160', day: '2027-01-08' },
  ]);
});

test.each(['', '<html><body>Maintenance</body></html>', FEED.slice(0, 260)])(
  'a broken feed is an error, not an empty table',
  text => {
    expect(() => parseEcbFeed(text)).toThrow();
  },
);

test('a damaged rate is dropped or converts to a sane amount', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0019.,-e ') }),
      damaged => {
        const rates = parseEcbFeed(FEED.replace('1.1000', damaged));
        expect(
          rates
            .map(rate => toEuroCents(100, rate))
            .every(cents => Number.isInteger(cents) && cents >= 0),
        ).toBe(true);
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});
