import {minutesAheadAt} from '@core/dates';
import {field} from '@core/records';

// Hermes cannot list its zones. These cover the countries in Settings, and every other whole-hour offset.
const CITIES = {
  Africa: 'Accra Cairo Casablanca Johannesburg Lagos Nairobi',
  America:
    'Anchorage Argentina/Buenos_Aires Bogota Cancun Caracas Chicago Denver Edmonton Guatemala Halifax Lima ' +
    'Los_Angeles Mazatlan Mexico_City New_York Noronha Phoenix Santiago Sao_Paulo St_Johns Tijuana Toronto ' +
    'Vancouver Winnipeg',
  Asia:
    'Bangkok Colombo Dhaka Dubai Ho_Chi_Minh Hong_Kong Jakarta Jayapura Kabul Karachi Kathmandu Kolkata ' +
    'Kuala_Lumpur Makassar Manila Riyadh Seoul Shanghai Singapore Tashkent Tehran Tokyo Yangon',
  Atlantic: 'Cape_Verde',
  Australia: 'Adelaide Brisbane Darwin Perth Sydney',
  Europe: 'Athens Berlin Istanbul Lisbon London Madrid Moscow Paris Warsaw',
  Pacific: 'Auckland Fiji Honolulu Noumea Pago_Pago',
};
const ZONES = Object.entries(CITIES).flatMap(([region, cities]) => cities.split(' ').map(city => `${region}/${city}`));

// Some phones still report these zones by their former names.
const RENAMED: Partial<Record<string, string>> = {
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
};

const twoDigits = (count: number) => String(count).padStart(2, '0');

function zoneLabel(zone: string, now: number) {
  const minutes = minutesAheadAt(now, zone);
  const offset = `${twoDigits(Math.floor(Math.abs(minutes) / 60))}:${twoDigits(Math.abs(minutes) % 60)}`;
  return `${(RENAMED[zone] ?? zone).replace(/.*\//, '').replace(/_/g, ' ')} (UTC${minutes < 0 ? '−' : '+'}${offset})`;
}

/** By city, with the zones that the shop or the phone already uses. One that this phone does not know is left out. */
export const timeZoneOptions = (inUse: string[], now: number) =>
  [...new Set([...inUse, ...ZONES.filter(zone => !inUse.some(used => RENAMED[used] === zone)), 'UTC'])]
    .filter(zone => field.timeZone.safeParse(zone).success)
    .map(value => ({value, label: zoneLabel(value, now)}))
    .sort((one, other) => (one.label < other.label ? -1 : 1));
