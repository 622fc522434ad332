import { WEIGHT_UNITS } from '../utils/weightUnits.js';
import Segments from './Segments.js';

const OPTIONS = WEIGHT_UNITS.map((unit) => ({ value: unit, title: unit }));

export default function UnitSwitch({ value, onChange }) {
  return <Segments label="Weight unit" options={OPTIONS} value={value} onChange={onChange} quiet />;
}
