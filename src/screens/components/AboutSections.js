import { LIBRARY_VERSION } from '../../advice/library.js';
import Bullets from '../../components/Bullets.js';
import FactLines from '../../components/FactLines.js';
import Section from '../../components/Section.js';
import Text from '../../components/Text.js';
import app from '../../package.json' with { type: 'json' };
import { NOT_A_VET } from '../../utils/profileWords.js';

const STORED = [
  'On this phone: your cats’ records and photos, your drafts and these settings. The advice is worked out here.',
  'On Forewhisker’s server: your e-mail address and a copy of the records and photos, so that your phones agree.',
  'Everything is encrypted on the way, and none of it is shared with third parties.',
];

export default function AboutSections() {
  return (
    <>
      <Section icon="information-outline" title="Disclaimer">
        <Text variant="strong">{NOT_A_VET}</Text>
        <Text>
          It never diagnoses, and it cannot tell you that a cat is well. Its advice was written by
          an AI model from published sources and has had no veterinary review. Plant facts follow
          the ASPCA’s lists. Where your vet says otherwise, follow your vet.
        </Text>
      </Section>
      <Section icon="shield-lock-outline" title="What is stored, and where">
        <Bullets lines={STORED} />
      </Section>
      <Section icon="tag-outline" title="Versions">
        <FactLines
          lines={[
            ['Forewhisker', app.version],
            ['Advice library', String(LIBRARY_VERSION)],
          ]}
        />
      </Section>
    </>
  );
}
