import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

test('the release entry point starts on the real adapters and reaches sign-in', async () => {
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_API_URL = 'https://localhost:8443';
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../src/index.js');
  const [name, provide] = register.mock.lastCall;
  const Root = provide();

  render(<Root />);
  expect(name).toBe('main');
  expect(await screen.findByLabelText(/e-mail/i)).toBeOnTheScreen();
});
