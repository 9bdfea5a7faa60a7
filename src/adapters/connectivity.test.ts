import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createConnectivity} from './connectivity';

const SERVER_URL = 'https://nabij.example';

function collectStates(...states: object[]) {
  const listener = jest.fn();
  createConnectivity(SERVER_URL).subscribe(listener);
  states.forEach(jest.mocked(NetInfo.addEventListener).mock.calls[0][0]);
  return listener.mock.calls.flat();
}

it('probes our own server', () => {
  createConnectivity(SERVER_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: `${SERVER_URL}/health/live`,
      reachabilityMethod: 'GET',
    }),
  );
});

it.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'maps isConnected=%s and isInternetReachable=%s to %s',
  (isConnected, isInternetReachable, expected) => {
    expect(collectStates({isConnected, isInternetReachable})).toEqual([
      expected,
    ]);
  },
);

it('reports only changes', () => {
  expect(
    collectStates(
      {isConnected: true},
      {isConnected: true},
      {isConnected: false},
    ),
  ).toEqual([true, false]);
});

it('probes again when the app returns to the foreground', () => {
  collectStates();
  const [, handleAppState] = jest.mocked(AppState.addEventListener).mock
    .calls[0];
  handleAppState('background');
  handleAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
