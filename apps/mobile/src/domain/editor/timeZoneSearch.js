import { isValidTimeZone } from '../zonedTime.js';

/** Returns "America/New York" for 'America/New_York'. */
export function formatTimeZoneName(name) {
  return name.replaceAll('_', ' ');
}

/**
 * Filters `{ name, description }` entries. A complete name that the list lacks, such as an alias,
 * is offered too.
 */
export function searchTimeZones(timeZones, searchText) {
  const text = searchText.trim();
  const needle = formatTimeZoneName(text).toLowerCase();
  const matches = timeZones.filter(({ name, description }) =>
    `${formatTimeZoneName(name)} ${description}`.toLowerCase().includes(needle)
  );
  const isUnlistedName = matches.length === 0 && text.includes('/') && isValidTimeZone(text);
  return isUnlistedName ? [{ name: text, description: '' }] : matches;
}
