import { act, render } from '@testing-library/react-native';

import { appWith } from '../../../App';
import { pass, signedIn } from './home';

export const wait = (ms) => act(() => pass(ms));

export async function launchOn(phone) {
  const App = appWith(phone.services());
  render(<App />);
  await wait(100);
  await wait(100);
}

/** Draws the whole app for someone in the small class, on fake timers. */
export async function renderApp(login, options) {
  jest.useFakeTimers();
  const { server, phone } = await signedIn(login, options);
  await launchOn(phone);
  return { server, phone };
}
