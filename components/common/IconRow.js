import IconTile from './IconTile';
import ListRow from './ListRow';

const IconRow = ({ icon, tone, ...rowProps }) => (
  <ListRow
    leading={<IconTile icon={icon} tone={tone} />}
    titleTone={tone === 'danger' ? tone : undefined}
    hasChevron={Boolean(rowProps.onPress)}
    {...rowProps}
  />
);

export default IconRow;
