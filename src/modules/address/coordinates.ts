import type { Coordinates } from '../../core/api.generated';

type ParsedCoordinates =
  | { kind: 'valid'; coordinates: Coordinates }
  | { kind: 'outOfRange' }
  | { kind: 'notCoordinates' };

/** An angle has a sign or a hemisphere letter, never both. O is the Spanish west. */
function createPairPattern(number: string): RegExp {
  const latitude = `[+-]?${number}|${number}\\s*[NS]`;
  const longitude = `[+-]?${number}|${number}\\s*[EWO]`;
  return new RegExp(`^(${latitude})\\s*[,;\\s]\\s*(${longitude})$`, 'i');
}

const DECIMAL_POINT_PAIR = createPairPattern('\\d+(?:\\.\\d+)?');
const DECIMAL_COMMA_PAIR = createPairPattern('\\d+,\\d+');

/**
 * Parses "latitude, longitude" in decimal degrees, whatever the app's language.
 * Two integers are not a pair: "40,71" is more likely half of one.
 */
export function parseCoordinates(text: string): ParsedCoordinates {
  const normalised = text
    .replace(/[()°º]/g, '')
    .replace(/[−–]/g, '-')
    .trim();
  const pattern = normalised.includes('.')
    ? DECIMAL_POINT_PAIR
    : DECIMAL_COMMA_PAIR;
  const [, latText, lngText] = pattern.exec(normalised) ?? [];
  if (!latText || !lngText) {
    return { kind: 'notCoordinates' };
  }
  const lat = parseDegrees(latText);
  const lng = parseDegrees(lngText);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? { kind: 'valid', coordinates: { lat, lng } }
    : { kind: 'outOfRange' };
}

function parseDegrees(text: string): number {
  const degrees = parseFloat(text.replace(',', '.'));
  return /[SWO]$/i.test(text) ? -degrees : degrees;
}

/** Five decimals are about one metre. The decimal point holds in every language, as in map apps. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
