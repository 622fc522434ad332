import { useEffect, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';

import AddButton from '../components/AddButton.js';
import CatMark from '../components/CatMark.js';
import Header from '../components/Header.js';
import IconButton from '../components/IconButton.js';
import UrgentBar from '../components/UrgentBar.js';
import Page from '../forms/components/Page.js';
import useSelector from '../hooks/useSelector.js';
import useToday from '../hooks/useToday.js';
import { selectCatsByUrgency } from '../store/selectors.js';
import { formatWeekday } from '../utils/dateFormats.js';
import CatCard from './components/CatCard.js';
import DataNotices from './components/DataNotices.js';
import NoCats from './components/NoCats.js';
import SyncedBody from './components/SyncedBody.js';

const renderCat = (cat) => <CatCard cat={cat} />;

export default function CatListScreen({ navigation }) {
  const today = useToday();
  const cats = useSelector(useShallow(selectCatsByUrgency));
  const hasJustArrived = useSelector((state) => state.lastEvent === 'signedIn' && state.hasPulled);
  const isGreeted = useRef(false);

  // Only the first answer from the server tells a new account from an old one on a new phone.
  useEffect(() => {
    if (!hasJustArrived || isGreeted.current) return;
    isGreeted.current = true;
    if (cats.length === 0 && navigation.isFocused()) navigation.navigate('NewCat');
  }, [hasJustArrived, cats, navigation]);

  const handleAdd = () => navigation.navigate('NewCat');

  return (
    <Page
      header={
        <Header
          title="Your cats"
          subtitle={formatWeekday(today)}
          picture={<CatMark size={50} />}
          actions={
            <>
              <IconButton
                icon="bell-outline"
                label="Reminders"
                onPress={() => navigation.navigate('Reminders')}
              />
              <IconButton
                icon="cog-outline"
                label="Settings"
                onPress={() => navigation.navigate('Settings')}
              />
            </>
          }
        />
      }
      footer={<UrgentBar onPress={() => navigation.navigate('UrgentCheck')} />}
    >
      <SyncedBody
        rows={cats}
        renderRow={renderCat}
        floating={cats.length > 0 && <AddButton label="Add a cat" onPress={handleAdd} />}
      >
        <DataNotices />
        {cats.length === 0 && <NoCats onAdd={handleAdd} />}
      </SyncedBody>
    </Page>
  );
}
