import { fireEvent, render, screen } from '@testing-library/react-native';

import { createPhoneServices } from '../../../src/services/phoneServices.js';

const { inline, Picker } = createPhoneServices().datePicker;
const march = (day, ...time) => new Date(2027, 2, day, ...time);

test('the wheels show inline and tell each turn', () => {
  const onChange = jest.fn();
  render(<Picker mode="time" value={march(10, 16)} onChange={onChange} />);
  expect(inline).toBe(true);
  expect(screen.root.props).toMatchObject({
    mode: 'time',
    date: +march(10, 16),
    displayIOS: 'spinner',
  });

  fireEvent(screen.root, 'change', { nativeEvent: { timestamp: +march(10, 17, 50) } });
  expect(onChange.mock.calls).toEqual([[march(10, 17, 50)]]);
});

test.each([
  ['on one day cover that day', march(10, 12), +march(10)],
  ['that cross keep only the last day', march(11), undefined],
])('limits %s', (_name, minimumDate, expected) => {
  render(
    <Picker mode="date" value={march(10)} minimumDate={minimumDate} maximumDate={march(10, 9)} />,
  );
  expect(screen.root.props.minimumDate).toBe(expected);
  expect(screen.root.props.maximumDate).toBe(march(11) - 1);
});
