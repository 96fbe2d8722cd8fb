import { fireEvent, render, screen } from '@testing-library/react-native';

import { appWithout } from './App';
import { readSettings } from './src/config/settings';
import { taskDocuments } from './test/support/app/documents';
import { launchOn, renderApp, wait } from './test/support/app/renderApp';

const press = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await wait(100);
};

test('a student opens on Home with their tasks, and reminders show with no gateway', async () => {
  await renderApp('riya', { documents: taskDocuments('a') });
  expect(screen.getByText('Speed sums')).toBeVisible();
  expect(screen.getByText('You have 1 new task.')).toBeVisible();
  expect(screen.getByText('Leaderboard')).toBeVisible();
  expect(screen.queryByText('Analytics')).toBeNull();
});

test("a teacher gets the teacher's tabs only", async () => {
  await renderApp('meera@example.com');
  expect(screen.getByText('Analytics')).toBeVisible();
  expect(screen.queryByText('Leaderboard')).toBeNull();
});

test('unreadable storage gets a message and another try', async () => {
  const { phone } = await renderApp('riya');
  screen.unmount();
  phone.unreadable = true;
  await launchOn(phone);
  expect(screen.getByText(/cannot open its storage/)).toBeVisible();
  phone.unreadable = false;
  await press('Try again');
  expect(screen.getByText('Riya')).toBeVisible();
});

test('a crash offers a way back, and one that repeats a way out', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation();
  const documents = taskDocuments('a');
  const { server } = await renderApp('riya', { documents });
  const task = documents['assignments/a'];
  server.put({ 'assignments/a': { ...task, title: { not: 'text' } } });
  server.become({ online: false });
  await wait(1000);

  await press('Back to the start');
  await press('Download my data again');
  expect(screen.getByText('Riya')).toBeVisible();
  quiet.mockRestore();
});

test('built without a Firebase project, it says which settings are missing', () => {
  const App = appWithout(readSettings().missing);
  render(<App />);
  expect(screen.getByText(/EXPO_PUBLIC_FIREBASE_API_KEY/)).toBeVisible();
});
