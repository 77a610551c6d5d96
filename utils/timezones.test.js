import { createTimezoneOptions, isTimezoneSupported } from './timezones';

describe('createTimezoneOptions', () => {
  it('lists the current timezone first, and once', () => {
    const values = createTimezoneOptions('Europe/Rome').map(({ value }) => value);

    expect(values.lastIndexOf('Europe/Rome')).toBe(0);
  });

  it('keeps a current timezone that is an alias', () => {
    const [option] = createTimezoneOptions('Asia/Calcutta');

    expect(option).toEqual({ value: 'Asia/Calcutta', label: 'Calcutta' });
  });

  it('describes a timezone by its country and cities', () => {
    const [option] = createTimezoneOptions('America/New_York');

    expect(option.label).toBe('New York');
    expect(option.description).toMatch(/United States.*Brooklyn/);
  });
});

describe('isTimezoneSupported', () => {
  it.each([
    ['Europe/Rome', true],
    ['Europe/Atlantis', false],
  ])('answers for %s with %s', (timezone, expectedResult) => {
    expect(isTimezoneSupported(timezone)).toBe(expectedResult);
  });
});
