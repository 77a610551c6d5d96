import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import Skeleton from './Skeleton';

const TITLE_WIDTHS = ['62%', '48%', '70%'];

const SkeletonRows = ({ rowCount = 6 }) => (
  <RowGroup accessible role="progressbar" aria-label="Loading">
    {Array.from({ length: rowCount }, (_, index) => (
      <ListRow
        key={index}
        leading={<Skeleton width={40} height={40} borderRadius={radius.round} />}
        title={<Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />}
        subtitle={<Skeleton width="36%" height={10} style={styles.subtitle} />}
      />
    ))}
  </RowGroup>
);

const styles = StyleSheet.create({
  subtitle: { marginTop: spacing.sm },
});

export default SkeletonRows;
