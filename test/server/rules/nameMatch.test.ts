import { matchName } from '@galet/server/payees/nameMatch';
import { describe, expect, it } from 'vitest';

describe('matchName', () => {
  it.each([
    ['HELENE  FAURE', 'Hélène Faure'],
    ['Faure, Hélène', 'Hélène Faure'],
    ['Mme Hélène Faure', 'Hélène Faure'],
    ['M. Yann Legoff', 'Yann Le Goff'],
    ['Le Goff Yann', 'Yann Le Goff'],
    ['Lucja N Diaye Coeur', 'Łucja N’Diaye-Cœur'],
    ['Joerg Koehler', 'Jörg Köhler'],
    ['Hélène Faure', 'Hélène Marie Faure'],
    ['Ana Ruiz y Ruiz', 'Ana Ruiz y Ruiz'],
    ['Eleni Nikolaou', 'Ελένη Νικολάου'],
    ['ΕΛΕΝΗ ΝΙΚΟΛΑΟΥ', 'Ελένη Νικολάου'],
    ['王芳', '芳 王'],
  ])('takes %j for %j', (typed, holder) => {
    expect(matchName(typed, holder)).toBe('match');
  });

  it.each([
    ['Hélène Fauer', 'Hélène Faure'],
    ['H. Faure', 'Hélène Faure'],
    ['M. Faure', 'Marc Faure'],
    ['Yann Goff', 'Yann Le Goff'],
    ['Hélène Faure', 'Hélène Faure-Vidal'],
    ['Hélène Faure Vidal', 'Hélène Faure'],
    ['Louis Faure', 'Louise Faure'],
    ['Jean Faure', 'Jean-Luc Faure'],
    ['Marie-Anne Faure', 'Anne-Marie Faure'],
    ['Ana Ruiz Soler', 'Ana Soler Ruiz'],
    ['Tom Hale', 'Tom Hale Jr.'],
    ['芳 汪', '芳 王'],
  ])('finds %j close to %j', (typed, holder) => {
    expect(matchName(typed, holder)).toBe('close_match');
  });

  it.each([
    ['Karim Benali', 'Hélène Faure'],
    ['Marc Faure', 'Hélène Faure'],
    ['Hélène Vidal', 'Hélène Faure'],
    ['Jean-Paul Faure', 'Jean-Luc Faure'],
    ['Léo Rey', 'Léa Roy'],
  ])('keeps %j apart from %j', (typed, holder) => {
    expect(matchName(typed, holder)).toBe('no_match');
  });

  it.each([
    ['', 'Hélène Faure'],
    ['?!', 'Hélène Faure'],
    ['Faure', 'Hélène Faure'],
    ['Hélène', 'Hélène Faure'],
    ['Mme Faure', 'Hélène Faure'],
    ['Faure Faure', 'Hélène Faure'],
    ['Hélène F.', 'Hélène Faure'],
    ['H. F.', 'Hélène Faure'],
    ['G. H. Faure', 'Hélène Faure'],
    ['Anne Claire Hélène Faure', 'Hélène Faure'],
    ['Jean Luc', 'Jean-Luc Faure'],
    ['Le Goff', 'Yann Le Goff'],
    ['Faure Vidal', 'Hélène Faure-Vidal'],
    ['Sami Ben', 'Sami Ben-Amar'],
  ])('does not let %j draw out %j', (typed, holder) => {
    expect(matchName(typed, holder)).toBe('no_match');
  });

  it('matches nothing with a name that has no letters', () => {
    expect(matchName('?', '-')).toBe('no_match');
    expect(matchName('Faure', '')).toBe('no_match');
  });
});
