import { requireSettings } from '../require-settings';

describe('requireSettings', () => {
  it('names each variable that is unset or blank', () => {
    expect(() => requireSettings({ FIRST: undefined, SECOND: 'value', THIRD: ' ' })).toThrow(
      'Missing environment variables: FIRST, THIRD',
    );
  });

  it('returns complete settings unchanged', () => {
    expect(requireSettings({ FIRST: 'value' })).toEqual({ FIRST: 'value' });
  });
});
