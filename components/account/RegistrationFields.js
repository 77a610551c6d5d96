import { useWatch } from 'react-hook-form';

import { createOptions, ORGANISATION_TYPE_LABELS } from '../../data/labels';
import SectionHeader from '../common/SectionHeader';
import SegmentedField from '../form/SegmentedField';
import TextField from '../form/TextField';
import NewPasswordField from './NewPasswordField';
import UsernameField from './UsernameField';

const AUDIENCE_OPTIONS = [
  { value: false, label: 'An organisation' },
  { value: true, label: 'Just me' },
];
const TYPE_OPTIONS = createOptions(ORGANISATION_TYPE_LABELS);

const RegistrationFields = ({ form }) => {
  const { control, setFocus } = form;
  const isPersonal = useWatch({ control, name: 'isPersonal' });

  return (
    <>
      <SegmentedField
        control={control}
        name="isPersonal"
        label="Who is it for?"
        options={AUDIENCE_OPTIONS}
        hint={
          isPersonal
            ? 'A private log. You can add other people later.'
            : 'You will be its first chief administrator.'
        }
      />
      {!isPersonal && (
        <>
          <TextField
            control={control}
            name="orgName"
            label="Organisation name"
            autoCapitalize="words"
            returnKeyType="next"
            onSubmitEditing={() => setFocus('applicantName')}
          />
          <SegmentedField
            control={control}
            name="orgType"
            label="Organisation type"
            options={TYPE_OPTIONS}
          />
        </>
      )}
      <SectionHeader title="Your sign-in" />
      <TextField
        control={control}
        name="applicantName"
        label="Your name"
        type="name"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <UsernameField control={control} setFocus={setFocus} />
      <NewPasswordField form={form} label="Password" />
    </>
  );
};

export default RegistrationFields;
