import { useMemo } from 'react';

import { prepareVisit } from '../advice/visitPrep.js';
import Body from '../components/Body.js';
import Button from '../components/Button.js';
import FootBar from '../components/FootBar.js';
import Header from '../components/Header.js';
import Problem from '../components/Problem.js';
import VisitPrepSheet from '../components/VisitPrepSheet.js';
import Page from '../forms/components/Page.js';
import useApp from '../hooks/useApp.js';
import useRecords from '../hooks/useRecords.js';
import useReport from '../hooks/useReport.js';
import useRouteCat from '../hooks/useRouteCat.js';
import useTask from '../hooks/useTask.js';
import useWeightUnit from '../hooks/useWeightUnit.js';
import { visitPrepHtml } from '../utils/visitPrepHtml.js';

export default function VisitPrepScreen() {
  const { documents } = useApp().services;
  const { cat, goBack } = useRouteCat('vet-record');
  const report = useReport(cat);
  const weights = useRecords('weight', cat.id);
  const visits = useRecords('visit', cat.id);
  const checks = useRecords('urgentCheck', cat.id);
  const [unit] = useWeightUnit();
  const task = useTask();
  const prep = useMemo(
    () => prepareVisit({ cat, report, weights, visits, checks, unit }),
    [cat, report, weights, visits, checks, unit],
  );

  const handlePrint = () => task.run(() => documents.print(visitPrepHtml(prep)));
  const handleShare = () =>
    task.run(() => documents.share(visitPrepHtml(prep), `Visit prep for ${cat.name}`));

  return (
    <Page
      header={
        <Header
          title="Visit prep"
          subtitle={`For ${cat.name}, ${prep.preparedOn}`}
          onBack={goBack}
        />
      }
      footer={
        <FootBar>
          <Problem text={task.failure} />
          <Button title="Print" icon="printer-outline" kind="outline" onPress={handlePrint} />
          <Button
            title="Share as PDF"
            icon="share-variant-outline"
            grow
            busy={task.busy}
            onPress={handleShare}
          />
        </FootBar>
      }
    >
      <Body tabIndex={0}>
        <VisitPrepSheet prep={prep} />
      </Body>
    </Page>
  );
}
