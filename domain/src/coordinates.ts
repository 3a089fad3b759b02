export interface Coordinates {
  latitude: number;
  longitude: number;
}

const DEGREES = /^([+-]?\d{1,3}(?:\.\d+)?)\s*°?\s*([NSEW])?$/i;

/** Degrees from "17.07", "-33.9" or "17.07° N"; NaN for anything else. */
export function readDegrees(text: string): number {
  const [, number, side = ''] = DEGREES.exec(text.trim().replace('\u2212', '-')) ?? [];
  return /[SW]/i.test(side) ? -Math.abs(Number(number)) : Number(number);
}

/**
 * The halves of a pair as a map gives it, "17.0712, 78.2049". Both need a decimal point or a space must
 * follow the comma, so that "17,07" typed with a decimal comma is never taken for two numbers.
 */
export function splitCoordinatePair(text: string): [latitude: string, longitude: string] | undefined {
  const bare = text.trim().replace(/^\((.*)\)$/, '$1');
  const [latitude = '', longitude = '', ...rest] = bare.split(/[,;]/.test(bare) ? /[,;]/ : /\s+(?=[\d+-])/);
  const clear = /,\s/.test(bare) || (latitude.includes('.') && longitude.includes('.'));
  if (!clear || rest.length > 0 || [latitude, longitude].some((half) => Number.isNaN(readDegrees(half))))
    return undefined;
  return [latitude.trim(), longitude.trim()];
}

/** Opens in the maps app where there is one, and in the browser where there is not. */
export function directionsUrl({ latitude, longitude }: Coordinates): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${latitude}%2C${longitude}`;
}
