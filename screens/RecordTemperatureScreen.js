import { AccessibilityInfo } from 'react-native';

import Button from '../components/common/Button';
import ScreenHeader from '../components/common/ScreenHeader';
import useSnackbar from '../components/common/useSnackbar';
import KeypadScreen from '../components/entry/KeypadScreen';
import MethodSelector from '../components/entry/MethodSelector';
import ProxySubjectBar from '../components/entry/ProxySubjectBar';
import ReadingDetailChips from '../components/entry/ReadingDetailChips';
import TemperatureDisplay from '../components/entry/TemperatureDisplay';
import TemperatureFeedback from '../components/entry/TemperatureFeedback';
import DiscardGuard from '../components/form/DiscardGuard';
import useDiscardGuard from '../components/form/useDiscardGuard';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useMe } from '../hooks/useMe';
import { useReadingForm } from '../hooks/useReadingForm';
import { getReadingSubject } from '../utils/readingDetails';
import { formatTemperature } from '../utils/temperature';

/** Returns the person measured, or null when that is the signed-in person. */
const getProxySubject = ({ subject, editedReading }, personId) => {
  const measuredPerson = editedReading ? getReadingSubject(editedReading) : subject;
  return measuredPerson && measuredPerson.id !== personId ? measuredPerson : null;
};

const getTitle = (editedReading, proxySubject) => {
  if (editedReading) return 'Edit reading';
  return proxySubject ? 'Fill in temperature' : 'Record temperature';
};

const RecordTemperatureScreen = ({ navigation, route }) => {
  const { subject, editedReading } = route.params ?? {};
  const proxySubject = getProxySubject({ subject, editedReading }, useMe().person.id);
  const isShortWindow = useIsShortWindow();
  const guard = useDiscardGuard();
  const { showSnackbar } = useSnackbar();

  const handleSaved = ({ valueC, measuredAt }) => {
    const isOpenedFromTabs = navigation.getState().routes.at(-2)?.name === 'Tabs';
    const shouldOpenHome = isOpenedFromTabs && !proxySubject && !editedReading;
    const message = `Saved ${formatTemperature(valueC)}${proxySubject ? ` for ${proxySubject.name}` : ''}`;

    guard.allowLeave();
    if (shouldOpenHome) navigation.popTo('Tabs', { screen: 'Home' });
    else navigation.goBack();

    // Home shows the latest reading itself, and a snackbar would cover its fever advice.
    if (shouldOpenHome && measuredAt === null) AccessibilityInfo.announceForAccessibility(message);
    else showSnackbar(message);
  };

  const form = useReadingForm({ subject, editedReading, onSaved: handleSaved });
  const { values, classification } = form;

  return (
    <KeypadScreen
      header={
        <>
          <ScreenHeader leading="close" title={getTitle(editedReading, proxySubject)} />
          {proxySubject && <ProxySubjectBar subject={proxySubject} />}
        </>
      }
      onKeyPress={form.pressKey}
      actions={<Button label="Save" isSmall={isShortWindow} onPress={form.saveValues} />}
    >
      <TemperatureDisplay
        input={values.input}
        classification={classification}
        onStep={form.stepValue}
      />
      <TemperatureFeedback
        input={values.input}
        classification={classification}
        feverThresholdC={form.feverThresholdC}
        error={form.error}
      />
      <MethodSelector value={values.method} onChange={(method) => form.updateValues({ method })} />
      <ReadingDetailChips details={values} onChange={form.updateValues} />
      <DiscardGuard
        guard={guard}
        isDirty={form.isDirty}
        title={editedReading ? 'Discard changes?' : 'Discard this reading?'}
      />
    </KeypadScreen>
  );
};

export default RecordTemperatureScreen;
