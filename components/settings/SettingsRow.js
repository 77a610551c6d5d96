import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

const SettingsRow = ({ icon, tone, ...rowProps }) => (
  <ListRow
    leading={<IconTile icon={icon} tone={tone} />}
    titleTone={tone === 'danger' ? tone : undefined}
    hasChevron={Boolean(rowProps.onPress)}
    {...rowProps}
  />
);

export default SettingsRow;
