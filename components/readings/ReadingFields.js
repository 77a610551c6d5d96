import { METHOD_LABELS } from '../../data/labels';
import { useReadingContext } from '../../hooks/useReadingContext';
import { formatEnteredBy, formatSymptoms } from '../../utils/readingDetails';
import { formatTemperature } from '../../utils/temperature';
import DetailRow from '../common/DetailRow';
import RowGroup from '../common/RowGroup';

const ReadingFields = ({ reading }) => {
  const { viewerId } = useReadingContext();
  const { method, symptoms, note, groupName, feverThresholdC } = reading;

  return (
    <RowGroup>
      <DetailRow label="Method" value={METHOD_LABELS[method]} />
      <DetailRow label="Symptoms" value={formatSymptoms(symptoms) || 'None'} />
      {Boolean(note) && <DetailRow label="Note" value={note} />}
      <DetailRow label="Entered by" value={formatEnteredBy(reading, viewerId)} />
      {Boolean(groupName) && <DetailRow label="Group" value={groupName} />}
      <DetailRow label="Fever threshold" value={formatTemperature(feverThresholdC)} />
    </RowGroup>
  );
};

export default ReadingFields;
