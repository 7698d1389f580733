import { extractMailCode } from '../../src/lib/mailCodes';
import { getInitials, matchesSearch } from '../../src/lib/text';

it.each([
  ['Jonas Weber', 'JW'],
  ['maría de la cruz', 'MC'],
  ['Иван', 'И'],
])('takes the initials of %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it('searches without case, accents or word order', () => {
  expect(matchesSearch('MULLER jo', 'Jörg Müller')).toBe(true);
});

it('needs every searched word to match', () => {
  expect(matchesSearch('jörg weber', 'Jörg Müller')).toBe(false);
});

it.each([' ab12\n', 'https://watchpost.test/sign-in?code=ab12'])(
  'extracts the mail code from %j',
  (pastedText) => {
    expect(extractMailCode(pastedText)).toBe('ab12');
  },
);
