import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {fetchHome, type Home} from '../api/home';
import {useActivePatient} from './useActivePatient';
import {useApi} from './useApi';

export function useHome(): UseQueryResult<Home> {
  const api = useApi();
  const {id} = useActivePatient();
  return useQuery({
    queryKey: ['home', id],
    queryFn: ({signal}) => fetchHome(api, id, signal),
  });
}
