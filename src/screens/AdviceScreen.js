import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import Body from '../components/Body.js';
import Button from '../components/Button.js';
import FootBar from '../components/FootBar.js';
import Header from '../components/Header.js';
import Pill from '../components/Pill.js';
import Stack from '../components/Stack.js';
import Text from '../components/Text.js';
import Page from '../forms/components/Page.js';
import useCloseAdvice from '../hooks/useCloseAdvice.js';
import useReopen from '../hooks/useReopen.js';
import useReport from '../hooks/useReport.js';
import useRouteCat from '../hooks/useRouteCat.js';
import { severities } from '../theme.js';
import AdviceLeaflet from './components/AdviceLeaflet.js';
import CloseUrgentQuestion from './components/CloseUrgentQuestion.js';

export default function AdviceScreen({ navigation, route: { params } }) {
  const { cat, goBack } = useRouteCat();
  const isFocused = useIsFocused();
  const closing = useCloseAdvice(cat, goBack);
  const reopen = useReopen(cat);
  const recommendation = useReport(cat).matches.find(
    ({ adviceCode }) => adviceCode === params.adviceCode,
  );

  useEffect(() => {
    if (!recommendation && isFocused) goBack();
  });
  if (!recommendation) return null;

  const { title, severity, closedBy } = recommendation;
  const isClosed = closedBy.length > 0;
  return (
    <Page
      header={
        <Header title={title} onBack={goBack}>
          <Stack wrap>
            <Pill {...severities[severity]} />
            <Text variant="small" tone="secondary">
              For {cat.name}
            </Text>
          </Stack>
        </Header>
      }
      footer={
        <FootBar>
          <Button
            title="Add reminder"
            icon="bell-plus-outline"
            kind="outline"
            grow
            onPress={() => navigation.navigate('Reminder', params)}
          />
          {isClosed ? (
            <Button title="Reopen" icon="restore" grow onPress={() => reopen(closedBy.at(-1))} />
          ) : (
            <Button
              title="Done"
              icon="check"
              grow
              onPress={() => closing.close(recommendation, 'done')}
            />
          )}
        </FootBar>
      }
    >
      <Body>
        <AdviceLeaflet cat={cat} recommendation={recommendation} />
        {!isClosed && (
          <Button
            title="Not relevant"
            kind="plain"
            small
            onPress={() => closing.close(recommendation, 'dismissed')}
          />
        )}
      </Body>
      <CloseUrgentQuestion cat={cat} closing={closing} />
    </Page>
  );
}
