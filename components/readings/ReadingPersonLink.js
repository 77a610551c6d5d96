import { useNavigation } from '@react-navigation/native';

import { getReadingSubject } from '../../utils/readingDetails';
import { formatReferenceNumber } from '../../utils/rosterText';
import { joinDetails } from '../../utils/text';
import Avatar from '../common/Avatar';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

/** Names the person that a reading is about, and opens their details. */
const ReadingPersonLink = ({ reading }) => {
  const navigation = useNavigation();
  const person = getReadingSubject(reading);

  return (
    <RowGroup>
      <ListRow
        title={person.name}
        subtitle={joinDetails(formatReferenceNumber(person), 'History and itineraries')}
        leading={<Avatar name={person.name} />}
        hasChevron
        onPress={() => navigation.navigate('MemberDetail', { person }, { pop: true })}
      />
    </RowGroup>
  );
};

export default ReadingPersonLink;
