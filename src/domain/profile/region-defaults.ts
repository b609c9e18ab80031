import type { Profile } from './profile';

export type RegionDefaults = Pick<Profile, 'hemisphere' | 'units'>;

// Regions where most of the population lives south of the equator.
// prettier-ignore
const SOUTHERN_REGION_CODES = new Set([
  'AO', 'AR', 'AS', 'AU', 'BI', 'BO', 'BR', 'BW', 'CD', 'CG', 'CK', 'CL', 'EC', 'FJ', 'FK', 'ID', 'KE', 'KM', 'LS',
  'MG', 'MU', 'MW', 'MZ', 'NA', 'NC', 'NF', 'NR', 'NU', 'NZ', 'PE', 'PF', 'PG', 'PY', 'RE', 'RW', 'SB', 'SC', 'SH',
  'SZ', 'TL', 'TO', 'TV', 'TZ', 'UY', 'VU', 'WF', 'WS', 'YT', 'ZA', 'ZM', 'ZW',
]);

const US_MEASURE_REGION_CODES = new Set(['US', 'AS', 'GU', 'LR', 'MP', 'PR', 'VI']);

/** Returns the settings for an ISO 3166-1 alpha-2 `regionCode`; north and metric when it is null. */
export function getRegionDefaults(regionCode: string | null): RegionDefaults {
  return {
    hemisphere: SOUTHERN_REGION_CODES.has(regionCode ?? '') ? 'south' : 'north',
    units: US_MEASURE_REGION_CODES.has(regionCode ?? '') ? 'imperial' : 'metric',
  };
}
