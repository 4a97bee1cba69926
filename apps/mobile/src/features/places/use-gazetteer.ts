import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type * as Gazetteer from './gazetteer.ts';

export const loadGazetteer = (): Promise<typeof Gazetteer> => import('./gazetteer.ts');

export function useGazetteer(): UseQueryResult<typeof Gazetteer> {
  return useQuery({
    queryKey: ['gazetteer'],
    queryFn: loadGazetteer,
    staleTime: Infinity,
    structuralSharing: false,
  });
}
