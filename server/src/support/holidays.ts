import { addDays, weekdayOf } from '../time/days';

const FIXED_DAYS = [
  '01-01',
  '05-01',
  '05-08',
  '07-14',
  '08-15',
  '11-01',
  '11-11',
  '12-25',
];
/** Easter Monday, Ascension and Whit Monday. */
const DAYS_AFTER_EASTER = [1, 39, 50];

/** The Sunday after the Gregorian calendar's first full moon of spring. */
function easterSunday(year: number): string {
  const lunarYear = year % 19;
  const century = Math.floor(year / 100);
  const moonAge =
    (19 * lunarYear +
      15 +
      century -
      Math.floor(century / 4) -
      Math.floor((8 * century + 13) / 25)) %
    30;
  const comesADayEarly = moonAge === 29 || (moonAge === 28 && lunarYear > 10);
  const fullMoon = addDays(
    `${year}-03-21`,
    comesADayEarly ? moonAge - 1 : moonAge,
  );
  return addDays(fullMoon, 7 - (weekdayOf(fullMoon) % 7));
}

/** France's eleven. */
export function publicHolidays(year: number): string[] {
  const easter = easterSunday(year);
  return [
    ...FIXED_DAYS.map(day => `${year}-${day}`),
    ...DAYS_AFTER_EASTER.map(days => addDays(easter, days)),
  ];
}
