import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {fireEvent, screen} from '@testing-library/react-native';
import {renderSignedIn} from '../../test/renderApp';
import {Button} from '../components';
import {useUnsavedChangesGuard} from './useUnsavedChangesGuard';

const Stack = createNativeStackNavigator();

function ListProbe({navigation}) {
  return <Button label="Open" onPress={() => navigation.navigate('Form')} />;
}

function FormProbe({navigation}) {
  const {discardDialog, allowLeave} = useUnsavedChangesGuard(true);
  function save() {
    allowLeave();
    navigation.goBack();
  }
  return (
    <>
      <Button label="Back" onPress={navigation.goBack} />
      <Button label="Save" onPress={save} />
      {discardDialog}
    </>
  );
}

it.each([
  [['Back', 'Keep editing'], 'Save'],
  [['Back', 'Discard changes'], 'Open'],
  [['Save'], 'Open'],
])('after %j shows the screen with %s', async (buttonNames, expectedButton) => {
  await renderSignedIn(
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="List" component={ListProbe} />
      <Stack.Screen name="Form" component={FormProbe} />
    </Stack.Navigator>,
  );
  for (const name of ['Open', ...buttonNames]) {
    fireEvent.press(await screen.findByRole('button', {name}));
  }
  expect(
    await screen.findByRole('button', {name: expectedButton}),
  ).toBeOnTheScreen();
});
