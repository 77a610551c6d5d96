import { memo } from 'react';

import { describeImportRow, ROW_ERROR_MESSAGES } from '../../utils/peopleImport';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';

const ImportRow = ({ row }) => (
  <ListRow
    accessible
    title={row.name || 'No name'}
    titleTone={row.name ? undefined : 'secondary'}
    subtitle={describeImportRow(row)}
    trailing={`Row ${row.rowNumber}`}
  >
    {Boolean(row.errorCode) && (
      <AppText variant="small" tone="danger">
        {ROW_ERROR_MESSAGES[row.errorCode]}
      </AppText>
    )}
  </ListRow>
);

export default memo(ImportRow);
