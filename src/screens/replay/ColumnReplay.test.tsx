import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { explainSlip } from '../../domain/abacus/explain';
import { ColumnReplay } from './ColumnReplay';

// The abacus shows 60, 30, 130 and 131 after the four steps.
const question = { index: 0, operator: 'add', operands: [60, 70, 1], answer: 131 };
const STEP_COUNT = 4;
const MAX_STEP_MS = 3200;
const FIVE_BEAD_SLIP_ANSWER = 181;
const UNEXPLAINED_ANSWER = 9999;

async function renderReplay(givenAnswer) {
  const slip = explainSlip(question, givenAnswer);
  render(<ColumnReplay header={{ title: 'Replay' }} question={question} slip={slip} />);
  // Flushes the asynchronous reduced-motion query.
  await act(async () => undefined);
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function expectAbacusValue(value) {
  expect(screen.getByLabelText(`Abacus showing ${value}`)).toBeOnTheScreen();
}

beforeEach(() => jest.useFakeTimers());

test('opens at the step of the slip that explains the answer', async () => {
  await renderReplay(FIVE_BEAD_SLIP_ANSWER);
  expectAbacusValue(30);
  expect(screen.getByText(/five-bead was forgotten/)).toBeOnTheScreen();
});

test('opens at zero with no diagnosis when no slip explains the answer', async () => {
  await renderReplay(UNEXPLAINED_ANSWER);
  expectAbacusValue(0);
  expect(screen.queryByText(/slip|looks like/)).toBeNull();
});

test.each([
  ['Next step', 130],
  ['Previous row', 60],
])('"%s" moves the abacus from 30 to %i', async (buttonName, expectedValue) => {
  await renderReplay(FIVE_BEAD_SLIP_ANSWER);
  pressButton(buttonName);
  expectAbacusValue(expectedValue);
});

test('a step mentions its carry only until the carry is applied', async () => {
  await renderReplay(FIVE_BEAD_SLIP_ANSWER);
  expect(screen.getByText(/The 10 comes next/)).toBeOnTheScreen();
  pressButton('Next step');
  expect(screen.queryByText(/The 10 comes next/)).toBeNull();
});

test('"Show me" returns to the step of the slip', async () => {
  await renderReplay(FIVE_BEAD_SLIP_ANSWER);
  pressButton('Next step');
  pressButton('Show me');
  expectAbacusValue(30);
});

test('"Play" advances to the answer', async () => {
  await renderReplay(UNEXPLAINED_ANSWER);
  pressButton('Play');
  for (let step = 0; step < STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(MAX_STEP_MS));
  }
  expectAbacusValue(131);
  expect(screen.getByRole('button', { name: 'Next step' })).toBeDisabled();
});
