import { useMemo } from 'react';

import IconRow from '../components/common/IconRow';
import RowGroup from '../components/common/RowGroup';
import FormScreen from '../components/form/FormScreen';
import SegmentedField from '../components/form/SegmentedField';
import SelectField from '../components/form/SelectField';
import TextField from '../components/form/TextField';
import ThresholdField from '../components/settings/ThresholdField';
import { createOptions, ORGANISATION_TYPE_LABELS } from '../data/labels';
import { useMe } from '../hooks/useMe';
import { useUpdateOrganisationMutation } from '../store/endpoints/accountApi';
import { organisationSchema } from '../utils/organisationSettings';
import { createTimezoneOptions } from '../utils/timezones';

const TYPE_OPTIONS = createOptions(ORGANISATION_TYPE_LABELS);

const OrganisationSettingsScreen = ({ navigation }) => {
  const { name, type, feverThresholdC, timezone, isPersonal } = useMe().organisation;
  const [updateOrganisation] = useUpdateOrganisationMutation();
  const timezoneOptions = useMemo(() => createTimezoneOptions(timezone), [timezone]);

  return (
    <FormScreen
      title={isPersonal ? 'Log settings' : 'Organisation settings'}
      successMessage="Settings saved."
      schema={organisationSchema}
      defaultValues={{ name, type, feverThresholdC, timezone }}
      onSubmit={(values) => updateOrganisation(values).unwrap()}
    >
      {({ control }) => (
        <>
          <TextField control={control} name="name" label="Name" autoCapitalize="words" />
          {!isPersonal && (
            <SegmentedField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
          )}
          <ThresholdField control={control} name="feverThresholdC" />
          <SelectField
            control={control}
            name="timezone"
            label="Timezone"
            options={timezoneOptions}
            searchPlaceholder="Search by city or country"
            hint="Sets when each day starts. Earlier readings keep their dates."
          />
          {!isPersonal && (
            <RowGroup>
              <IconRow
                icon="trash-outline"
                tone="danger"
                title="Delete organisation"
                onPress={() => navigation.navigate('DeleteOrganisation')}
              />
            </RowGroup>
          )}
        </>
      )}
    </FormScreen>
  );
};

export default OrganisationSettingsScreen;
