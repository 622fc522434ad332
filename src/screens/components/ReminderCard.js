import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import IconLine from '../../components/IconLine.js';
import Pill from '../../components/Pill.js';
import Stack from '../../components/Stack.js';
import Text from '../../components/Text.js';
import Touchable from '../../components/Touchable.js';
import useActions from '../../hooks/useActions.js';
import useRecord from '../../hooks/useRecord.js';
import useToast from '../../hooks/useToast.js';
import useToday from '../../hooks/useToday.js';
import { colors, space } from '../../theme.js';
import { formatMoment } from '../../utils/moments.js';
import { describeRepeat } from '../../utils/recurrence.js';
import Avatar from './Avatar.js';

export default memo(function ReminderCard({ reminder, due, isDue }) {
  const navigation = useNavigation();
  const actions = useActions();
  const toast = useToast();
  const today = useToday();
  const cat = useRecord('cat', reminder.catId);

  async function clear() {
    await actions.remove('reminder', reminder.id);
    // A delete is final on every phone, so Undo makes the reminder anew.
    toast.show(`Cleared: ${reminder.title}`, () =>
      actions.save({ type: 'reminder', fields: reminder }),
    );
  }

  return (
    <Card>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('Reminder', { reminderId: reminder.id })}
      >
        <Avatar cat={cat} size={48} />
        <Stack fill gap="xxs">
          <Text variant="heading">{reminder.title}</Text>
          <Text variant="strong" tone="primary">
            {formatMoment(due, today)}
          </Text>
          <Stack wrap gap="none" style={styles.details}>
            <IconLine icon="paw" text={cat.name} />
            <IconLine icon="repeat" text={describeRepeat(reminder)} />
          </Stack>
        </Stack>
        <Icon name="chevron-right" />
      </Touchable>
      {isDue && (
        <Stack wrap spread>
          <Pill label="Due" icon="bell-ring" fill={colors.cautionTint} onFill={colors.caution} />
          <Button
            title="Clear"
            label={`Clear: ${reminder.title}`}
            icon="check"
            small
            onPress={() => clear().catch(toast.showFailure)}
          />
        </Stack>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  details: { columnGap: space.md },
});
