let timeZones;

function getGenericName(timeZone, nowMs) {
  return new Intl.DateTimeFormat('en-GB', { timeZone, timeZoneName: 'longGeneric' })
    .formatToParts(nowMs)
    .find(part => part.type === 'timeZoneName').value;
}

/** Lists the IANA zones for the app, whose JavaScript engine cannot enumerate them. */
export function listTimeZones({ adapters }) {
  timeZones ??= Intl.supportedValuesOf('timeZone').map(name => ({
    name,
    description: getGenericName(name, adapters.clock.now()),
  }));
  return timeZones;
}
