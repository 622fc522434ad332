import Body from '../components/Body.js';
import Card from '../components/Card.js';
import Header from '../components/Header.js';
import Row from '../components/Row.js';
import { EDIT_STEPS } from '../forms/catSteps.js';
import DeleteButton from '../forms/components/DeleteButton.js';
import Page from '../forms/components/Page.js';
import useReport from '../hooks/useReport.js';
import useRouteCat from '../hooks/useRouteCat.js';
import useWeightUnit from '../hooks/useWeightUnit.js';
import CatPhotoCard from './components/CatPhotoCard.js';

export default function EditCatScreen({ navigation }) {
  const { cat, goBack } = useRouteCat();
  const { evaluatedOn, latestWeight } = useReport(cat);
  const [unit] = useWeightUnit();

  return (
    <Page
      header={
        <Header title={`Edit ${cat.name}`} subtitle="Choose what to change" onBack={goBack} />
      }
    >
      <Body>
        <CatPhotoCard cat={cat} />
        <Card>
          {EDIT_STEPS.map(({ name, title, icon, summary }, index) => (
            <Row
              key={name}
              icon={icon}
              title={title}
              text={summary(cat, { today: evaluatedOn, weight: latestWeight, unit })}
              divided={index > 0}
              onPress={() => navigation.navigate('EditStep', { catId: cat.id, step: name })}
            />
          ))}
        </Card>
        <DeleteButton
          type="cat"
          id={cat.id}
          title={`Delete ${cat.name}`}
          question={`Delete ${cat.name}?`}
          text="The profile, weights, recommendations, urgent checks, visits, reminders and photos go from all your phones and from the server. This cannot be undone."
        />
      </Body>
    </Page>
  );
}
