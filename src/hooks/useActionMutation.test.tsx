import {act, fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {renderSignedIn} from '../../test/renderApp';
import {ApiError} from '../api/ApiError';
import {useActionMutation} from './useActionMutation';

const TIMEOUT_ERROR = new ApiError({code: 'timeout', message: ''});

function ActionProbe({mutationFn}) {
  const {mutate} = useActionMutation({mutationFn});
  return <Text onPress={() => mutate()}>Save</Text>;
}

async function startAction() {
  let rejectAction;
  const result = new Promise((_resolve, reject) => (rejectAction = reject));
  const services = await renderSignedIn(
    <ActionProbe mutationFn={() => result} />,
  );
  fireEvent.press(screen.getByText('Save'));
  async function failAction(error: ApiError) {
    await act(async () => rejectAction(error));
    await screen.findByRole('alert');
  }
  return {services, failAction};
}

const queryRetry = () => screen.queryByRole('button', {name: 'Try again'});

it('offers a retry after a transient failure', async () => {
  const {failAction} = await startAction();
  await failAction(TIMEOUT_ERROR);
  expect(queryRetry()).toBeOnTheScreen();
});

it('offers no retry for a refusal that would repeat', async () => {
  const {failAction} = await startAction();
  await failAction(new ApiError({code: 'forbidden', message: '', status: 403}));
  expect(screen.getByText('You do not have access to this.')).toBeOnTheScreen();
  expect(queryRetry()).toBeNull();
});

it('offers no retry when the failure arrives after the app has locked', async () => {
  const {services, failAction} = await startAction();
  await act(() => services.pinLock.restore());
  await failAction(TIMEOUT_ERROR);
  expect(queryRetry()).toBeNull();
});
