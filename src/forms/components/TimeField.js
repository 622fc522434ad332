import useToday from '../../hooks/useToday.js';
import { formatTime } from '../../utils/dateFormats.js';
import { instantOn, timeOf } from '../../utils/moments.js';
import { exactTime, parseTime } from '../../utils/parseTime.js';
import PickableField from './PickableField.js';

export default function TimeField({ value, ...props }) {
  const today = useToday();
  const time = parseTime(value).value;
  return (
    <PickableField
      icon="clock-outline"
      picker={{ mode: 'time', start: instantOn(today, time ?? '12:00') }}
      value={value}
      tidied={time && formatTime(time)}
      fromPicked={(date) => exactTime(timeOf(date))}
      {...props}
    />
  );
}
