import Card from '../../components/Card.js';
import IconLine from '../../components/IconLine.js';
import Pill from '../../components/Pill.js';
import Stack from '../../components/Stack.js';
import Text from '../../components/Text.js';
import StoredPhoto from '../../forms/components/StoredPhoto.js';
import { formatDay } from '../../utils/dateFormats.js';
import { shortened } from '../../utils/words.js';

const PHOTOS_SHOWN = 3;
const NOTE_CHARACTERS = 140;

export default function VisitCard({
  visit: { date, reason, clinicName, notes, photoKeys },
  onPress,
}) {
  return (
    <Card onPress={onPress}>
      <Stack wrap spread>
        <Text variant="heading" tone="primary">
          {reason}
        </Text>
        <Pill label={formatDay(date)} />
      </Stack>
      {clinicName !== '' && <IconLine icon="hospital-building" text={clinicName} />}
      {notes !== '' && <Text>{shortened(notes.replace(/\s+/g, ' '), NOTE_CHARACTERS)}</Text>}
      {photoKeys.length > 0 && (
        <Stack wrap>
          {photoKeys.slice(0, PHOTOS_SHOWN).map((key) => (
            <StoredPhoto key={key} photoKey={key} size={68} />
          ))}
          {photoKeys.length > PHOTOS_SHOWN && (
            <Pill label={`${photoKeys.length - PHOTOS_SHOWN} more`} />
          )}
        </Stack>
      )}
    </Card>
  );
}
