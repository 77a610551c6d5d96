import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useMyReadings } from '../../hooks/usePersonReadings';
import { getOnlyGroupId } from '../../utils/people';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import AddPeopleSheet from '../people/AddPeopleSheet';

/** What to do in an organisation that has only its first chief administrator. */
const FirstSteps = ({ groupIds }) => {
  const navigation = useNavigation();
  const { countedReadings } = useMyReadings();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);

  const steps = [
    {
      title: 'Add a group',
      subtitle: 'A class or team, with a deadline',
      icon: 'albums-outline',
      isDone: groupIds.length > 0,
      onPress: () => navigation.navigate('GroupForm'),
    },
    {
      title: 'Invite people',
      subtitle: 'One at a time, or from a spreadsheet',
      icon: 'person-add-outline',
      onPress: () => setIsAddSheetOpen(true),
    },
    {
      title: 'Record your own temperature',
      subtitle: 'See what everyone will do each day',
      icon: 'thermometer-outline',
      isDone: countedReadings.length > 0,
      onPress: () => navigation.navigate('RecordTemperature'),
    },
  ];

  return (
    <>
      <SectionHeader title="First steps" />
      <RowGroup>
        {steps.map(({ icon, isDone, subtitle, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            subtitle={isDone ? 'Done' : subtitle}
            leading={
              <IconTile icon={isDone ? 'checkmark' : icon} tone={isDone ? 'success' : 'primary'} />
            }
            hasChevron
          />
        ))}
      </RowGroup>
      <AddPeopleSheet
        isVisible={isAddSheetOpen}
        groupId={getOnlyGroupId(groupIds)}
        onDismiss={() => setIsAddSheetOpen(false)}
      />
    </>
  );
};

export default FirstSteps;
