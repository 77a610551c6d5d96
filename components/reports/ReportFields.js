import { StyleSheet, View } from 'react-native';

import { MAX_REPORT_DAYS } from '../../data/limits';
import { useGroupOptions } from '../../hooks/useGroupOptions';
import { useMe } from '../../hooks/useMe';
import { spacing } from '../../theme/tokens';
import AppText from '../common/AppText';
import DetailRow from '../common/DetailRow';
import RowGroup from '../common/RowGroup';
import DateRangeFields from '../form/DateRangeFields';
import SelectField from '../form/SelectField';

const ReportFields = ({ form }) => {
  const { email } = useMe().person;
  const groupOptions = useGroupOptions('All groups');

  return (
    <View style={styles.fields}>
      <AppText tone="secondary">
        Get a spreadsheet of every reading by email, for up to {MAX_REPORT_DAYS} days at a time.
      </AppText>
      <DateRangeFields form={form} />
      <SelectField {...groupOptions} control={form.control} name="groupId" label="Group" />
      <RowGroup>
        <DetailRow label="Format" value="CSV" />
        <DetailRow label="Email" value={email} />
      </RowGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});

export default ReportFields;
