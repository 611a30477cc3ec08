import ZONES from '@vvo/tzdb/raw-time-zones.json';
import { sortBy } from 'es-toolkit';

const toOption = ({ name, alternativeName, countryName, mainCities: [city, ...others] }) => ({
  value: name,
  label: city ? `${alternativeName} (${city})` : alternativeName,
  subtitle: [countryName, ...others].join(', '),
});

/** Every time zone, with `current` first and its country's next. Hermes cannot list them itself. */
export function timeZoneOptions(current) {
  const own =
    ZONES.find(({ name }) => name === current) ??
    ZONES.find(({ group }) => group.includes(current));
  const others = ZONES.filter((zone) => zone !== own);
  const isAbroad = ({ countryCode }) => countryCode !== (own?.countryCode ?? 'US');
  return [
    { label: current, ...(own && toOption(own)), value: current },
    ...sortBy(others, [isAbroad]).map(toOption),
  ];
}
