import { useNavigation } from '@react-navigation/native';

import { useMe } from '../../hooks/useMe';
import { formatTemperature } from '../../utils/temperature';
import IconRow from '../common/IconRow';
import RowGroup from '../common/RowGroup';
import SectionLabel from '../common/SectionLabel';

const OrganisationRows = () => {
  const navigation = useNavigation();
  const { person, organisation } = useMe();
  const isChiefAdmin = person.role === 'chiefAdmin';
  const openOrganisationSettings = () => navigation.navigate('OrganisationSettings');

  return (
    <>
      <SectionLabel>{organisation.isPersonal ? 'Your log' : organisation.name}</SectionLabel>
      <RowGroup>
        <IconRow
          icon="thermometer-outline"
          title="Fever threshold"
          subtitle={isChiefAdmin ? undefined : 'Set by your organisation'}
          trailing={formatTemperature(organisation.feverThresholdC)}
          onPress={isChiefAdmin ? openOrganisationSettings : undefined}
        />
        {isChiefAdmin && (
          <IconRow
            icon="business-outline"
            title={organisation.isPersonal ? 'Log settings' : 'Organisation settings'}
            subtitle="Name, threshold and timezone"
            onPress={openOrganisationSettings}
          />
        )}
        {organisation.isPersonal && (
          <IconRow
            icon="people-outline"
            title="People & groups"
            subtitle="Add family or colleagues"
            onPress={() => navigation.navigate('People')}
          />
        )}
      </RowGroup>
    </>
  );
};

export default OrganisationRows;
