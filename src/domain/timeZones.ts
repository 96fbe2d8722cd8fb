import { getAllCountries, getTimezone } from 'countries-and-timezones';

import { alphabetical } from './alphabetical';

// The list comes from a library because Hermes has no `Intl.supportedValuesOf`.

interface ZoneChoice {
  name: string;
  country: string;
}

const cityOf = (name: string) => name.slice(name.lastIndexOf('/') + 1).replace(/_/g, ' ');

/** `Kolkata (UTC+05:30)`, with the offset outside summer time. */
export function describeZone(name: string): string {
  const zone = getTimezone(name);
  if (!zone?.countries.length) return name;
  // Devices still say Calcutta. But Amsterdam is an alias too, of a zone that it only shares.
  const renamed = zone.aliasOf && getTimezone(zone.aliasOf);
  const city = cityOf(renamed && renamed.countries.length === 1 ? renamed.name : name);
  return `${city} (UTC${zone.utcOffsetStr})`;
}

/** A zone that several countries share is listed under each. */
export function zoneChoices(): ZoneChoice[] {
  const choices = Object.values(getAllCountries()).flatMap(({ name: country, timezones }) =>
    timezones.map((name) => ({ name, country })),
  );
  return alphabetical(choices, ({ country }) => country);
}
