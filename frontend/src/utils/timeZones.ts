import { rawTimeZones } from '@vvo/tzdb';
import removeAccents from 'remove-accents';

/** One clock of one country. */
export type TimeZoneOption = {
  /** The IANA name that is saved when the option is selected. */
  name: string;
  /** Every IANA name with this clock, deprecated ones and `name` included. */
  aliases: string[];
  /** The generic name, such as "Central Time". */
  label: string;
  country: string;
  cities: string[];
  searchText: string;
};

/** Common names that the zone data lacks, by ISO 3166 code. */
const COUNTRY_SYNONYMS: Record<string, string> = {
  US: 'USA',
  GB: 'UK England Scotland Wales',
  AE: 'UAE',
};

/**
 * Non-ASCII characters and the letter that they may combine with. On Hermes `removeAccents` is
 * slow enough to delay the launch if it scans the whole list.
 */
const ACCENTED_SPAN = /[a-z]?[^ -~]+/gi;

/** Returns lowercase unaccented words, each preceded by one space. */
function normalizeWords(text: string) {
  const plainText = text
    .normalize('NFC')
    .replace(ACCENTED_SPAN, (span) => removeAccents(span))
    .toLowerCase();
  return ` ${plainText.replace(/['’‘]/g, '')}`.replace(/[\s/_.,()-]+/g, ' ');
}

/** `searchText` starts with the country. */
function compareByCountry(a: TimeZoneOption, b: TimeZoneOption) {
  return a.searchText < b.searchText ? -1 : 1;
}

const TIME_ZONES: TimeZoneOption[] = rawTimeZones
  .map((zone) => ({
    name: zone.name,
    aliases: zone.group,
    label: zone.alternativeName,
    country: zone.countryName,
    cities: zone.mainCities,
    searchText: normalizeWords(
      [
        zone.countryName,
        COUNTRY_SYNONYMS[zone.countryCode],
        zone.alternativeName,
        zone.abbreviation,
        zone.dstAbbreviation,
        ...zone.mainCities,
        ...zone.group,
      ].join(' '),
    ),
  }))
  .sort(compareByCountry);

export function findTimeZone(name: string) {
  return TIME_ZONES.find((zone) => zone.aliases.includes(name));
}

/** Returns "Central Time" for `America/Chicago`, or `name` for a zone that is not listed. */
export function formatTimeZone(name: string) {
  return findTimeZone(name)?.label ?? name.replaceAll('_', ' ');
}

/** Returns every zone: `currentZone`, the others of its country, then the rest by country. */
export function listTimeZones(currentZone?: TimeZoneOption) {
  const getScore = (zone: TimeZoneOption) =>
    Number(zone === currentZone) +
    Number(zone.country === currentZone?.country);
  return [...TIME_ZONES].sort(
    (a, b) => getScore(b) - getScore(a) || compareByCountry(a, b),
  );
}

/**
 * Returns the zones in which every word of `query` starts a word, by country.
 * Zones that contain the whole query come first.
 */
export function searchTimeZones(query: string) {
  const phrase = normalizeWords(query).trimEnd();
  const words = phrase.split(' ');
  const matches = TIME_ZONES.filter(({ searchText }) =>
    words.every((word) => searchText.includes(` ${word}`)),
  );
  const hasPhrase = (zone: TimeZoneOption) => zone.searchText.includes(phrase);
  return [
    ...matches.filter(hasPhrase),
    ...matches.filter((zone) => !hasPhrase(zone)),
  ];
}
