import { findDurations } from '../find-durations';

describe('findDurations', () => {
  it.each([
    ['30 secs', 30],
    ['a minute', 60],
    ['another minute', 60],
    ['a couple of minutes', 120],
    ['4 more minutes', 240],
    ['5 or so min', 300],
    ['10-12 minutes', 600],
    ['10 to 12 mins', 600],
    ['a quarter of an hour', 900],
    ['twenty-five minutes', 1500],
    ['half an hour', 1800],
    ['45 minutes to 1 hour', 2700],
    ['1½ hours', 5400],
    ['1.5 hrs', 5400],
    ['1 hour 30 minutes', 5400],
    ['1 hour and 30 minutes', 5400],
    ['1 hr. 30 min', 5400],
    ['1h30', 5400],
    ['an hour and a half', 5400],
    ['2 to 2 1/2 hours', 7200],
  ])('finds "%s" as %d seconds, with its offsets', (text, seconds) => {
    const prefix = '🔥 Sauté for ';

    expect(findDurations(`${prefix}${text}, stirring.`)).toEqual([
      { seconds, startIndex: prefix.length, endIndex: prefix.length + text.length },
    ]);
  });

  it.each([
    ['Fry for 3 minutes, turn, and fry for 2 minutes.', [180, 120]],
    ['Bake for 1 hour. 5 minutes before the end, add the cheese.', [3600, 300]],
    ['Give it a 10-minute rest.', [600]],
    ['Bake for between 20 and 25 minutes.', [1200]],
    ['Bake at 180, 20 minutes.', [1200]],
  ])('finds the durations of "%s"', (step, expectedSeconds) => {
    expect(findDurations(step).map(({ seconds }) => seconds)).toEqual(expectedSeconds);
  });

  it.each([
    'Heat a second pan.',
    'Add 2 minced cloves and 3 mint leaves.',
    'Heat the oven to 200 °C.',
    'Cook for a few minutes.',
    'Rest for 0 minutes.',
    '',
  ])('finds no duration in "%s"', (step) => {
    expect(findDurations(step)).toEqual([]);
  });
});
