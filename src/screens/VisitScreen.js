import Body from '../components/Body.js';
import Button from '../components/Button.js';
import FootBar from '../components/FootBar.js';
import Header from '../components/Header.js';
import IconLine from '../components/IconLine.js';
import Section from '../components/Section.js';
import Text from '../components/Text.js';
import DeleteButton from '../forms/components/DeleteButton.js';
import Page from '../forms/components/Page.js';
import PhotoStrip from '../forms/components/PhotoStrip.js';
import useActions from '../hooks/useActions.js';
import useRecord from '../hooks/useRecord.js';
import useRouteCat from '../hooks/useRouteCat.js';
import useToast from '../hooks/useToast.js';
import { formatDay } from '../utils/dateFormats.js';

export default function VisitScreen({ navigation, route: { params } }) {
  const { cat, goBack } = useRouteCat('vet-record');
  const { id, date, reason, clinicName, notes, photoKeys } = useRecord(
    'visit',
    params.visitId,
    cat.id,
  );
  const actions = useActions();
  const toast = useToast();

  function handleRemovePhoto(key) {
    const fields = { photoKeys: photoKeys.filter((other) => other !== key) };
    actions.save({ type: 'visit', id, fields }).catch(toast.showFailure);
  }

  return (
    <Page
      header={<Header title="Vet visit" subtitle={`For ${cat.name}`} onBack={goBack} />}
      footer={
        <FootBar>
          <DeleteButton
            type="visit"
            id={id}
            question="Delete this visit?"
            text="Its notes and photos go from all your phones. This cannot be undone."
          />
          <Button
            title="Edit"
            icon="pencil-outline"
            grow
            onPress={() => navigation.navigate('VisitEntry', params)}
          />
        </FootBar>
      }
    >
      <Body tabIndex={0}>
        <Section icon="stethoscope" title={reason}>
          <IconLine icon="calendar-month-outline" text={formatDay(date)} />
          {clinicName !== '' && <IconLine icon="hospital-building" text={clinicName} />}
        </Section>
        {notes !== '' && (
          <Section icon="note-text-outline" title="Notes">
            <Text selectable>{notes}</Text>
          </Section>
        )}
        {photoKeys.length > 0 && (
          <Section icon="image-multiple-outline" title="Photos">
            <PhotoStrip photoKeys={photoKeys} onRemove={handleRemovePhoto} />
          </Section>
        )}
      </Body>
    </Page>
  );
}
