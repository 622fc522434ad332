import { useEffect, useState } from 'react';

import { SIGN_GROUPS } from '../advice/library.js';
import Body from '../components/Body.js';
import Button from '../components/Button.js';
import FootBar from '../components/FootBar.js';
import Header from '../components/Header.js';
import IconTile from '../components/IconTile.js';
import OptionRow from '../components/OptionRow.js';
import Section from '../components/Section.js';
import Stack from '../components/Stack.js';
import Text from '../components/Text.js';
import Page from '../forms/components/Page.js';
import useApp from '../hooks/useApp.js';
import useCallVet from '../hooks/useCallVet.js';
import useGoBack from '../hooks/useGoBack.js';
import useRecords from '../hooks/useRecords.js';
import useSelector from '../hooks/useSelector.js';

/** Its link's `cat` is no `catId`, since an unknown cat must not keep anyone from this screen. */
export default function UrgentCheckScreen({ navigation, route: { params } }) {
  const { store, toasts } = useApp();
  const cats = useRecords('cat');
  const [cat] = useState(() => cats.find(({ id }) => id === params?.cat || cats.length === 1));
  const ticks = useSelector((state) => state.urgent.ticks);
  const goBack = useGoBack(useSelector((state) => (state.account ? 'Cats' : 'Welcome')));
  const callVet = useCallVet(cat);
  const isTicked = (code) => ticks.some(({ sign }) => sign === code);
  const showRedScreen = () => navigation.navigate('SeeAVet', cat && { cat: cat.id });

  useEffect(() => {
    store.urgentTicks.reset(cat?.id);
    return () => store.urgentTicks.reset();
  }, [store, cat]);

  function handleToggle(code) {
    store.urgentTicks.toggle(code).catch(toasts.showFailure);
    if (!isTicked(code)) showRedScreen();
  }

  return (
    <Page
      header={
        <Header
          title="Urgent check"
          subtitle={cat ? `Tick any sign you see in ${cat.name}` : 'Tick any sign that you see'}
          onBack={goBack}
        />
      }
      footer={
        ticks.length > 0 && (
          <FootBar>
            <Button
              title="See a vet today"
              icon="alarm-light"
              kind="urgent"
              grow
              onPress={showRedScreen}
            />
          </FootBar>
        )
      }
    >
      <Body>
        {SIGN_GROUPS.map(({ code, title, icon, signs }) => (
          <Stack key={code} role="group" aria-label={title}>
            <Stack row>
              <IconTile icon={icon} />
              <Text variant="heading" tone="primary" level={2}>
                {title}
              </Text>
            </Stack>
            {signs.map((sign) => (
              <OptionRow
                key={sign.code}
                plain
                title={sign.label}
                checked={isTicked(sign.code)}
                onPress={() => handleToggle(sign.code)}
              />
            ))}
          </Stack>
        ))}
        <Section icon="phone-outline" title="None of these, but worried?">
          <Text>
            Phone your vet anyway. This list is not complete, and it cannot tell you that a cat is
            well.
          </Text>
          {callVet && <Button title="Call your vet" icon="phone" onPress={callVet} />}
        </Section>
      </Body>
    </Page>
  );
}
