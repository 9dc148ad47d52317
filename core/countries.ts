import type {Fields} from './records';

type Place = Pick<Fields<'business'>, 'currency' | 'grouping'> & {zones: RegExp};

const place = (currency: string, zones: RegExp, grouping: Place['grouping'] = 'western') => ({
  currency,
  grouping,
  zones,
});

/** What a shop in each country starts with. ZZ is any other, where phone numbers are taken as typed. */
export const COUNTRIES = {
  IN: place('₹', /Kolkata|Calcutta|UTC/, 'indian'),
  AU: place('$', /^Australia/),
  BD: place('৳', /Dhaka/, 'indian'),
  CA: place('$', /Toronto|Vancouver|Edmonton|Winnipeg|Halifax/),
  DE: place('€', /Berlin/),
  ID: place('Rp', /Jakarta|Makassar|Jayapura/),
  KE: place('KSh', /Nairobi/),
  MY: place('RM', /Kuala_Lumpur|Kuching/),
  MX: place('$', /Mexico_City|Monterrey|Tijuana|Cancun/),
  NP: place('Rs', /Kath?mandu/, 'indian'),
  NG: place('₦', /Lagos/),
  PK: place('Rs', /Karachi/, 'indian'),
  PH: place('₱', /Manila/),
  SG: place('$', /Singapore/),
  ZA: place('R', /Johannesburg/),
  LK: place('Rs', /Colombo/),
  TH: place('฿', /Bangkok/),
  GB: place('£', /London/),
  US: place('$', /New_York|Chicago|Denver|Los_Angeles|Phoenix|Anchorage|Honolulu/),
  ZZ: place('$', /./),
} satisfies Record<string, Place>;

export type Country = keyof typeof COUNTRIES;
export const COUNTRY_CODES = Object.keys(COUNTRIES) as Country[];

export const countryAt = (timeZone: string) => COUNTRY_CODES.find(code => COUNTRIES[code].zones.test(timeZone)) ?? 'ZZ';
