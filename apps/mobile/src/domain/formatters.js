const formattersByLocale = new Map();

// Hermes on iOS takes the calendar from the locale's tag, and ignores the `calendar` option.
function addGregorianExtension(locale) {
  return locale.includes('-u-') ? locale : `${locale}-u-ca-gregory`;
}

/** Returns a function that formats a Date in UTC. Building an Intl formatter is slow on Hermes. */
function createLazyFormat(locale, options) {
  let dateTimeFormat;
  return instant => {
    dateTimeFormat ??= new Intl.DateTimeFormat(addGregorianExtension(locale), {
      ...options,
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return dateTimeFormat.format(instant);
  };
}

function createFormatters(locale) {
  const createDateFormatter = options => {
    const format = createLazyFormat(locale, options);
    return date => format(new Date(`${date}T12:00:00Z`));
  };
  const formatClockTime = createLazyFormat(locale, { timeStyle: 'short' });

  return {
    locale,
    formatDayMonth: createDateFormatter({ day: 'numeric', month: 'long' }),
    formatShortDayMonth: createDateFormatter({ day: 'numeric', month: 'short' }),
    formatWeekdayDate: createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatFullDate: createDateFormatter({ day: 'numeric', month: 'long', year: 'numeric' }),
    formatMonth: createDateFormatter({ month: 'long' }),
    formatMonthYear: createDateFormatter({ month: 'long', year: 'numeric' }),
    formatWeekday: createDateFormatter({ weekday: 'long' }),
    formatShortWeekday: createDateFormatter({ weekday: 'short' }),
    formatNarrowWeekday: createDateFormatter({ weekday: 'narrow' }),
    formatTime: time => formatClockTime(new Date(`2000-01-01T${time}:00Z`)),
    formatNumber: number => number.toLocaleString(locale),
  };
}

/** Returns the formatters of `locale`. Dates are 'YYYY-MM-DD' and times are 'HH:mm'. */
export function getFormatters(locale) {
  if (!formattersByLocale.has(locale)) formattersByLocale.set(locale, createFormatters(locale));
  return formattersByLocale.get(locale);
}
