import { CURRENCIES, type Currency, type Profile } from './profile';

const REGIONS_BY_CURRENCY: Record<Currency, string[]> = {
  USD: ['US'],
  CAD: ['CA'],
  GBP: ['GB'],
  AUD: ['AU'],
  EUR: 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' '),
};

/** Returns the initial units and currency for the region subtag of `locale`. */
export function getRegionDefaults(locale: string): Pick<Profile, 'units' | 'currency'> {
  const region = /-([A-Z]{2})\b/.exec(locale)?.[1] ?? '';
  return {
    units: region === 'US' ? 'imperial' : 'metric',
    currency: CURRENCIES.find(currency => REGIONS_BY_CURRENCY[currency].includes(region)) ?? 'USD',
  };
}
