import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import ThemeProvider from '../../theme/ThemeProvider';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ScreenHeader from '../common/ScreenHeader';
import DiscardGuard from './DiscardGuard';
import useDiscardGuard from './useDiscardGuard';

const Stack = createStackNavigator();

const ListScreen = () => <AppText>List</AppText>;

const DirtyFormScreen = ({ navigation }) => {
  const guard = useDiscardGuard();

  const handleSave = () => {
    guard.allowLeave();
    navigation.goBack();
  };

  return (
    <>
      <DiscardGuard guard={guard} isDirty />
      <ScreenHeader title="Form" />
      <Button label="Save" onPress={handleSave} />
    </>
  );
};

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(() =>
  renderAsync(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Form" component={DirtyFormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: ThemeProvider },
  ),
);

test('stays on the form when the user keeps editing', async () => {
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByText('Form')).toBeOnTheScreen();
});

test('leaves the form when the user discards', async () => {
  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('List')).toBeOnTheScreen();
});

test('leaves without a question after saving', async () => {
  await pressButton('Save');

  expect(await screen.findByText('List')).toBeOnTheScreen();
});
