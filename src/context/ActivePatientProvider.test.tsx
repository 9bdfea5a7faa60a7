import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';
import {CHILD, PATIENT} from '../../dev/fakeBackend';
import {
  ActivePatientProvider,
  usePatientSelection,
} from './ActivePatientProvider';

function renderSelection() {
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  let patients = [CHILD, PATIENT];
  const {result, rerender} = renderHook(usePatientSelection, {
    wrapper: ({children}) => (
      <QueryClientProvider client={queryClient}>
        <ActivePatientProvider patients={patients}>
          {children}
        </ActivePatientProvider>
      </QueryClientProvider>
    ),
  });
  function setPatients(newPatients: typeof patients) {
    patients = newPatients;
    rerender(undefined);
  }
  const endGrant = () => setPatients([PATIENT]);
  return {result, queryClient, setPatients, endGrant};
}

it("starts on the user's own profile", () => {
  expect(renderSelection().result.current.activePatient).toBe(PATIENT);
});

it('returns to the own profile when the chosen grant ends', () => {
  const {result, endGrant} = renderSelection();
  act(() => result.current.switchPatient(CHILD.id));
  expect(result.current.activePatient).toBe(CHILD);
  endGrant();
  expect(result.current.activePatient).toBe(PATIENT);
});

it('stays on the own profile when an ended grant is given again', () => {
  const {result, setPatients, endGrant} = renderSelection();
  act(() => result.current.switchPatient(CHILD.id));
  endGrant();
  setPatients([CHILD, PATIENT]);
  expect(result.current.activePatient).toBe(PATIENT);
});

it('removes only the queries of the patient whose grant ends', () => {
  const {queryClient, endGrant} = renderSelection();
  queryClient.setQueryData(['record', CHILD.id], 'child');
  queryClient.setQueryData(['record', PATIENT.id], 'own');
  endGrant();
  expect(queryClient.getQueriesData({})).toEqual([
    [['record', PATIENT.id], 'own'],
  ]);
});
