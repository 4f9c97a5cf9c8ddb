import { SENSORS } from './lens.js';

const PRIMES_MM = [8, 10, 12, 14, 16, 18, 21, 24, 28, 32, 35, 40, 50, 65, 75, 85, 100, 135, 200, 300];
const COMMON_ON_FULL_FRAME_MM = [18, 24, 35, 50, 85, 135];
const COMMON_ON_SUPER_35_MM = [14, 18, 24, 35, 50, 85];

export function nearestPrime(focalMm) {
    const miss = (prime) => Math.abs(Math.log(prime / focalMm));
    return PRIMES_MM.reduce((best, prime) => (miss(prime) < miss(best) ? prime : best));
}

/** The focal length that shows on this sensor what `fullFrameMm` shows on full frame. */
export const equivalentOn = (sensor, fullFrameMm) => (fullFrameMm * SENSORS[sensor].widthMm) / SENSORS.ff35.widthMm;

/** The set of primes that a crew would carry for this sensor. */
export function commonPrimes(sensor) {
    if (sensor === 's35') return COMMON_ON_SUPER_35_MM;
    return [...new Set(COMMON_ON_FULL_FRAME_MM.map((focalMm) => nearestPrime(equivalentOn(sensor, focalMm))))];
}
