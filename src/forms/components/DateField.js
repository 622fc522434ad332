import useToday from '../../hooks/useToday.js';
import { formatDay } from '../../utils/dateFormats.js';
import { dayOf, noonOn } from '../../utils/days.js';
import { parseDay } from '../../utils/parseDay.js';
import PickableField from './PickableField.js';

export default function DateField({ latest, value, ...props }) {
  const today = useToday();
  const day = parseDay(value, today).value;
  return (
    <PickableField
      icon="calendar-month-outline"
      picker={{
        mode: 'date',
        start: noonOn(!day || day > latest ? today : day),
        maximumDate: latest && noonOn(latest),
      }}
      value={value}
      tidied={day && formatDay(day)}
      fromPicked={dayOf}
      {...props}
    />
  );
}
