import { LIMITS } from '@forewhisker/schema';
import { useState } from 'react';

import Body from '../components/Body.js';
import EmptyState from '../components/EmptyState.js';
import Header from '../components/Header.js';
import Page from '../forms/components/Page.js';
import NewCatForm from '../forms/NewCatForm.js';
import useOpenCat from '../hooks/useOpenCat.js';
import useRecords from '../hooks/useRecords.js';

export default function NewCatScreen({ navigation }) {
  const openCat = useOpenCat();
  const [isFull] = useState(useRecords('cat').length >= LIMITS.cats);
  const leave = () => navigation.popTo('Cats');

  if (!isFull) return <NewCatForm onSaved={openCat} onLeave={leave} />;
  return (
    <Page header={<Header title="New cat" onBack={leave} />}>
      <Body>
        <EmptyState
          icon="paw"
          title="This account is full"
          text={`It holds ${LIMITS.cats} cats. Delete one to make room for another.`}
        />
      </Body>
    </Page>
  );
}
