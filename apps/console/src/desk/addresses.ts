// Where each thing on the desk is dealt with.
import { countyNamed } from '@storm/florida/counties';

export const messageAddress = (id: string): string => `/inbox?message=${encodeURIComponent(id)}`;
export const orderAddress = (county: string): string => `/evacuation?county=${countyNamed(county)!.fips}`;
export const statusAddress = (name: string): string => `/evacuation?find=${encodeURIComponent(name)}`;
