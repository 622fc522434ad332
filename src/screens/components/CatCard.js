import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import Pill from '../../components/Pill.js';
import Stack from '../../components/Stack.js';
import Text from '../../components/Text.js';
import useReport from '../../hooks/useReport.js';
import { colors, severities } from '../../theme.js';
import { describeAge } from '../../utils/age.js';
import { STAGE_WORDS } from '../../utils/profileWords.js';
import { counted } from '../../utils/words.js';
import Avatar from './Avatar.js';

export default memo(function CatCard({ cat }) {
  const navigation = useNavigation();
  const { lifeStage, evaluatedOn, open } = useReport(cat);
  const urgent = open.find((recommendation) => recommendation.urgent);
  return (
    <Card
      stripe={urgent ? colors.urgent : colors.mint}
      onPress={() => navigation.navigate('Cat', { catId: cat.id })}
    >
      <Stack row gap="md">
        <Avatar cat={cat} size={68} />
        <Stack fill gap="xs">
          <Text variant="title">{cat.name}</Text>
          <Stack wrap>
            <Pill label={STAGE_WORDS[lifeStage]} />
            <Text variant="small" tone="secondary">
              {describeAge(cat, evaluatedOn)}
            </Text>
          </Stack>
          <Stack wrap>
            {urgent && <Pill {...severities.urgent} label={urgent.title} />}
            <Text variant="small" tone="secondary">
              {urgent ? `${open.length} open` : counted(open.length, 'open recommendation')}
            </Text>
          </Stack>
        </Stack>
        <Icon name="chevron-right" />
      </Stack>
    </Card>
  );
});
