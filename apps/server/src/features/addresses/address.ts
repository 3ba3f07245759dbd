import type { AddressedLocation, LocationPoint } from '@family-safety/contract/locations';

export type Address = Pick<AddressedLocation, 'address' | 'placeName'>;

/** Reverse geocoding. Both fields of the result are null if no place is near `location`. */
export type FindAddress = (location: Pick<LocationPoint, 'lat' | 'lng' | 'accuracyM'>) => Promise<Address>;
