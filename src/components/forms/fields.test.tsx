import '../../../test/support/datePicker';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';

import { MultiChoice } from './Choice';
import { DateTimeField } from './DateTimeField';
import { Select } from './Select';
import { Stepper } from './Stepper';
import { TextField } from './TextField';

/** Shows a field that holds its own value, and gives the list of values that it reports. */
async function show(Control, first, props) {
  const reported = [];
  function Form() {
    const [value, setValue] = useState(first);
    const onChange = (next) => {
      reported.push(next);
      setValue(next);
    };
    return <Control {...props} value={value} onChange={onChange} />;
  }
  await renderAsync(<Form />);
  return reported;
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const local = (text) => new Date(text).getTime();

describe('Stepper', () => {
  const props = { label: 'Questions', min: 5, max: 100, step: 5 };

  test('steps to round numbers and stops at its limit', async () => {
    const reported = await show(Stepper, 93, props);
    for (let presses = 0; presses < 3; presses++) press('Increase Questions');
    press('Decrease Questions');
    expect(reported).toEqual([95, 100, 95]);
  });

  test('lets a number be typed through one that is too small', async () => {
    const reported = await show(Stepper, 20, props);
    const input = screen.getByLabelText('Questions');
    fireEvent.changeText(input, '1');
    expect(input).toHaveDisplayValue('1');
    fireEvent.changeText(input, '12');
    expect(reported).toEqual([5, 12]);
  });

  test.each([
    ['500', '100'],
    ['2', '5'],
    ['7.5', '20'],
    ['', '20'],
  ])('settles "%s" as %s and says why', async (typed, settled) => {
    await show(Stepper, 20, props);
    const input = screen.getByLabelText('Questions');
    fireEvent.changeText(input, typed);
    fireEvent(input, 'blur');
    expect(input).toHaveDisplayValue(settled);
    expect(screen.getByText('Use a whole number from 5 to 100.')).toBeOnTheScreen();
  });
});

test('Select reports values with their types, and never its placeholder', async () => {
  const options = [
    { value: 60, label: '1 min' },
    { value: null, label: 'Untimed' },
  ];
  const reported = await show(Select, undefined, { label: 'Time', options });
  if (Platform.OS === 'ios') press('Time');
  for (const label of ['Choose…', '1 min', 'Untimed']) {
    const picker = screen.UNSAFE_getByType(Picker);
    const item = picker.props.children.find(({ props }) => props.label === label);
    fireEvent(picker, 'valueChange', item.props.value);
  }
  expect(reported).toEqual([60, null]);
});

describe('DateTimeField', () => {
  const start = local('2027-01-31T18:00');
  const dialogs = [];
  beforeEach(() => {
    dialogs.length = 0;
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation((dialog) => dialogs.push(dialog));
  });

  function pick(text) {
    if (Platform.OS === 'android') dialogs.at(-1).onValueChange({}, new Date(text));
    else fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(text));
  }

  test('picks a day and a time, which Android asks for in turn', async () => {
    const onChange = jest.fn();
    await renderAsync(<DateTimeField label="Due" value={start} onChange={onChange} />);
    expect(screen.getByText('31 Jan 2027, 6:00 pm')).toBeOnTheScreen();
    press('Due');
    if (Platform.OS === 'android') pick('2027-02-09T18:00');
    expect(onChange).not.toHaveBeenCalled();
    pick('2027-02-09T07:45:31');
    expect(onChange.mock.calls).toEqual([[local('2027-02-09T07:45')]]);
    expect(dialogs.map(({ mode }) => mode)).toEqual(
      Platform.OS === 'android' ? ['date', 'time'] : [],
    );
  });

  test('keeps the time of day when only the day is picked', async () => {
    const onChange = jest.fn();
    await renderAsync(
      <DateTimeField label="Until" mode="date" value={start} onChange={onChange} />,
    );
    press('Until');
    pick('2027-02-09T00:00');
    expect(onChange.mock.calls).toEqual([[local('2027-02-09T18:00')]]);
  });
});

test('MultiChoice keeps the order of its options, and values that it does not offer', async () => {
  const onChange = jest.fn();
  const options = ['add', 'divide'].map((value) => ({ value, label: value }));
  await renderAsync(
    <MultiChoice
      label="Operations"
      options={options}
      values={['mixed', 'divide']}
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('checkbox', { name: 'add', checked: false }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'divide', checked: true }));
  expect(onChange.mock.calls).toEqual([[['mixed', 'add', 'divide']], [['mixed']]]);
});

test('a secret TextField is hidden until its eye is pressed', async () => {
  await renderAsync(<TextField label="Password" secret />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  press('Show what you type');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
