import type {HttpClient} from '../api/httpClient';
import {useServices} from '../context/ServicesProvider';

export function useApi(): HttpClient {
  return useServices().api;
}
