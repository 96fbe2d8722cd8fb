import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { practise, signedIn } from '../../../test/support/app/home';
import { wait } from '../../../test/support/app/renderApp';
import { workWith } from '../../../test/support/work';
import { Failure } from '../../api/failure';
import { SessionContext } from '../../store/hooks';
import { Routed } from '../navigation/Routed';
import { ResultScreen } from './ResultScreen';

const Stack = createNativeStackNavigator();

beforeEach(() => jest.useFakeTimers());

async function openResult(household, params) {
  const session = household.activeSession();
  render(
    <SessionContext value={session}>
      <Provider store={session.store}>
        <Routed routes={[{ name: 'Result', params }]}>
          <Stack.Navigator>
            <Stack.Screen name="Result" component={ResultScreen} />
          </Stack.Navigator>
        </Routed>
      </Provider>
    </SessionContext>,
  );
  await wait(100);
}

test('a teacher sees lateness, the flag, both times and a slip, and nothing to practise', async () => {
  const work = workWith('wrrs', {
    origin: { mode: 'assigned', taskId: 'a', kind: 'test', dueAt: 0 },
  });
  work.questions[0] = { index: 0, operator: 'add', operands: [11, 12, 51], answer: 74 };
  work.answers[0].given = 47;
  const award = { lines: [{ reason: 'correct', amount: 2 }], badges: [], newBest: false };
  const attempt = { ...work, award, late: true, flagged: true, receivedAt: work.finishedAt + 1e8 };
  const { household } = await signedIn('meera@example.com', {
    documents: { 'attempts/x': attempt },
  });
  await openResult(household, { attemptId: 'x', studentName: 'Riya' });

  const shown = [
    'Riya',
    'Late',
    'Too fast',
    'Finished',
    'Received',
    '2 points earned',
    'Add · 2 digits',
    /swapped places/,
  ];
  for (const text of shown) expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /mistakes|Practise/ })).toBeNull();
});

test('a refused upload keeps its result and says why', async () => {
  const { server, household } = await signedIn('riya');
  server.replies.submitAttempt = () => Promise.reject(new Failure('task-closed'));
  await openResult(household, { attemptId: practise(household, 7) });

  expect(screen.getByLabelText('Score: 7 of 10')).toBeOnTheScreen();
  expect(screen.getByText(/closed this task/)).toBeOnTheScreen();
  expect(screen.queryByTestId('points')).toBeNull();
});
