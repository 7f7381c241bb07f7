import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { expo } from '../../app.json';
import { linking } from '../../src/navigation/linking';
import { afterPromises } from './nativeModule';

jest.unmock('expo-linking');
// A built app carries app.json, and no development server's address.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../../app.json').expo },
}));

const Stack = createNativeStackNavigator();
const Blank = () => null;

test.each(['://', ':///'])('a link written with %s starts the app on its screen', async (slashes) => {
  Linking.getInitialURL.mockResolvedValue(`${expo.scheme}${slashes}check?number=012345&station=can-tho`);
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation} linking={linking}>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={Blank} />
        <Stack.Screen name="Check" component={Blank} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(afterPromises);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Check',
    params: { number: '012345', station: 'can-tho' },
  });
});
