import {useServices} from '../context/ServicesProvider';
import type {Adapters} from '../types/adapters';

export function useAdapters(): Adapters {
  return useServices().adapters;
}
