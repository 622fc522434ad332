import { LIMITS } from '@forewhisker/schema';

import Field from './Field.js';
import PhotoButtons from './PhotoButtons.js';
import PhotoStrip from './PhotoStrip.js';

export default function PhotosField({ value, error, onChange }) {
  const room = LIMITS.visitPhotos - value.length;
  const hint =
    room > 0
      ? 'Results, a medicine label or how something looked.'
      : `That is all ${LIMITS.visitPhotos} photos that a visit can hold.`;
  return (
    <Field label="Photos" optional hint={hint} error={error}>
      {value.length > 0 && (
        <PhotoStrip
          photoKeys={value}
          showsRemove
          onRemove={(key) => onChange(value.filter((other) => other !== key))}
        />
      )}
      {room > 0 && <PhotoButtons limit={room} onAdd={(keys) => onChange([...value, ...keys])} />}
    </Field>
  );
}
