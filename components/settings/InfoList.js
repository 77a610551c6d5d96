import RowGroup from '../common/RowGroup';
import SettingsRow from './SettingsRow';

/** A card of explanations. Each of `items` is `{ icon, tone?, title, subtitle }`. */
const InfoList = ({ items }) => (
  <RowGroup>
    {items.map((item) => (
      <SettingsRow key={item.title} {...item} />
    ))}
  </RowGroup>
);

export default InfoList;
