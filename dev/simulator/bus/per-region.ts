import type { Region } from '@lailo/transit';

/** Loads a region's data when it is first asked for, and keeps it. */
export function perRegion<Data>(load: (region: Region) => Data): (region: Region) => Data {
  const loaded = new Map<Region, Data>();
  return (region) => {
    const data = loaded.get(region) ?? load(region);
    loaded.set(region, data);
    return data;
  };
}
