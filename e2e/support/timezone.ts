import moment from 'moment-timezone';

const LOCAL_HOUR = 9;

/** Finds a zone in which it is between 09:00 and 10:00, so that no test meets midnight. */
export function findMidMorningTimezone(): string {
  const timezone = Intl.supportedValuesOf('timeZone').find(
    name => moment.tz.zone(name) && moment.tz(name).hour() === LOCAL_HOUR,
  );
  if (!timezone) {
    throw new Error(`No time zone is at hour ${LOCAL_HOUR}`);
  }
  return timezone;
}
