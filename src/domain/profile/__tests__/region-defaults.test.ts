import { getRegionDefaults } from '../region-defaults';

describe('getRegionDefaults', () => {
  it.each([
    ['GB', { hemisphere: 'north', units: 'metric' }],
    ['US', { hemisphere: 'north', units: 'imperial' }],
    ['NZ', { hemisphere: 'south', units: 'metric' }],
    [null, { hemisphere: 'north', units: 'metric' }],
  ])('returns the settings of regionCode %s', (regionCode, expected) => {
    expect(getRegionDefaults(regionCode)).toEqual(expected);
  });
});
