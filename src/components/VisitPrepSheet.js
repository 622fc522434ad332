import { StyleSheet } from 'react-native';

import { colors, severities } from '../theme.js';
import FactLines from './FactLines.js';
import NotedLine from './NotedLine.js';
import RangeLegend from './RangeLegend.js';
import Section from './Section.js';
import Text from './Text.js';
import WeightChart from './WeightChart.js';

export default function VisitPrepSheet({ prep: { signs, profile, weight, questions, visits } }) {
  return (
    <>
      {signs.length > 0 && (
        <Section
          icon="alarm-light"
          title="Urgent signs"
          style={signs.some(({ isOpen }) => isOpen) && styles.urgent}
        >
          {signs.map(({ label, when }, index) => (
            <NotedLine key={index} title={label} notes={[when]} />
          ))}
        </Section>
      )}
      <Section icon="cat" title="Profile">
        <FactLines lines={profile} />
      </Section>
      <Section icon="chart-line" title="Weight over twelve months">
        <NotedLine title={weight.latest} notes={weight.changeLines} />
        {weight.entries.length > 0 && (
          <>
            <WeightChart entries={weight.entries} range={weight.range} unit={weight.unit} />
            {weight.range && <RangeLegend range={weight.range} unit={weight.unit} />}
            <FactLines lines={weight.recent} />
          </>
        )}
      </Section>
      <Section icon="chat-question-outline" title="Things to ask">
        {questions.map(({ question, reason }) => (
          <NotedLine key={question} title={question} notes={[reason]} />
        ))}
        {questions.length === 0 && <Text tone="secondary">Nothing is open on the report.</Text>}
      </Section>
      <Section icon="stethoscope" title="Last visits">
        {visits.map(({ id, reason, where, notes }) => (
          <NotedLine key={id} title={reason} notes={[where, notes]} />
        ))}
        {visits.length === 0 && <Text tone="secondary">No visits recorded.</Text>}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  urgent: { borderWidth: 2, borderColor: colors.urgent, backgroundColor: severities.urgent.tint },
});
