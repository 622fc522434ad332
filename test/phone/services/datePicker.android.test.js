import { render } from '@testing-library/react-native';

import { createPhoneServices } from '../../../src/services/phoneServices.js';
import { dateDialog } from '../support/dateDialog.js';
import { settle } from '../support/nativeParts.js';

const { inline, Picker } = createPhoneServices().datePicker;
const CHOSEN = new Date(2027, 2, 8, 17, 50);

const freshProps = (mode) => ({
  mode,
  value: new Date(2027, 2, 10),
  maximumDate: new Date(2027, 2, 10),
  onChange: jest.fn(),
  onDismiss: jest.fn(),
});

test.each(['date', 'time'])(
  'the %s dialog opens once, and answers the latest render',
  async (mode) => {
    const latest = { ...freshProps(mode), value: new Date(2027, 0, 1) };
    render(<Picker {...freshProps(mode)} />).rerender(<Picker {...latest} />);
    expect(inline).toBe(false);
    expect(dateDialog.opened).toMatchObject([{ mode, value: +new Date(2027, 2, 10) }]);

    dateDialog.choose(CHOSEN);
    await settle();
    expect(latest.onChange.mock.calls).toEqual([[CHOSEN]]);
    expect(latest.onDismiss).not.toHaveBeenCalled();
  },
);

test('cancelling changes nothing', async () => {
  const props = freshProps('date');
  render(<Picker {...props} />);
  dateDialog.cancel();
  await settle();
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(props.onChange).not.toHaveBeenCalled();
});

test('leaving the screen closes the dialog without an answer', async () => {
  const props = freshProps('time');
  render(<Picker {...props} />).unmount();
  await settle();
  expect(dateDialog.isOpen()).toBe(false);
  expect(props.onDismiss).not.toHaveBeenCalled();
});
