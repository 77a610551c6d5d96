import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

/** "Buenos Aires" for America/Argentina/Buenos_Aires */
const getTimezoneLabel = (timezone) => timezone.split('/').at(-1).replaceAll('_', ' ');

/**
 * Returns the IANA timezones as options, which a search finds by city, country or zone name.
 * `currentTimezone` comes first, also when it is an alias such as Asia/Calcutta.
 */
export const createTimezoneOptions = (currentTimezone) => {
  const options = rawTimeZones.map(({ name, countryName, alternativeName, mainCities }) => {
    const label = getTimezoneLabel(name);
    const otherCities = mainCities.filter((city) => city && city !== label).join(', ');
    const description = [countryName, alternativeName, otherCities].filter(Boolean).join(' · ');
    return { value: name, label, description };
  });
  const currentOption = options.find(({ value }) => value === currentTimezone) ?? {
    value: currentTimezone,
    label: getTimezoneLabel(currentTimezone),
  };
  const otherOptions = options.filter((option) => option !== currentOption);
  return [currentOption, ...otherOptions.sort((a, b) => (a.label < b.label ? -1 : 1))];
};

/** Whether this phone's timezone database has `timeZone`; an older phone lacks recent zones. */
export const isTimezoneSupported = (timeZone) => {
  try {
    new Intl.DateTimeFormat('en-GB', { timeZone });
    return true;
  } catch {
    return false;
  }
};
