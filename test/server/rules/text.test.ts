import { fold } from '@galet/server/text/fold';
import { toSepaText } from '@galet/server/transfers/sepaText';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

describe('fold', () => {
  it.each([
    ['  CARREFOUR   Market ', 'carrefour market'],
    ['Łucja N’Diaye-Cœur', "lucja n'diaye-coeur"],
    ['Straße', 'strasse'],
    ['Cafe\u0301\u00a0de\tla\u202f\nGare', 'cafe de la gare'],
    ['Иван', 'ivan'],
  ])('reads %j as %j', (text, folded) => {
    expect(fold(text)).toBe(folded);
  });
});

describe('toSepaText', () => {
  it.each([
    ['Zoé Cœur & Fils', 'Zoe Coeur + Fils'],
    ['CŒUR', 'COEUR'],
    ['Ольга Петрова', "Ol'ga Petrova"],
    ['Facture n°12 – 30 €', 'Facture no12 - 30 EUR'],
    ['Merci ❤️ Léa 👍🏽', 'Merci Lea'],
    ['/ref//2027/ ', 'ref/2027'],
    ['deux\nlignes', 'deux lignes'],
    ['🍕', '.'],
    ['', ''],
  ])('sends %j as %j', (text, sent) => {
    expect(toSepaText(text, 70)).toBe(sent);
  });

  it('cuts after transliterating, and never on a slash', () => {
    expect(toSepaText('œœœ', 4)).toBe('oeoe');
    expect(toSepaText('abc/def', 4)).toBe('abc');
  });

  it('gives valid SEPA text for anything typed', () => {
    const unit = fc.oneof(
      fc.constantFrom('/', '\\', ' ', '½'),
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.string({ maxLength: 1 }),
    );
    fc.assert(
      fc.property(fc.string({ unit }), text => {
        const sent = toSepaText(text, 8);
        expect(sent).toMatch(/^[A-Za-z0-9/?:().,'+ -]{0,8}$/);
        expect(sent).not.toMatch(/^\/|\/\/|\/$/);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
