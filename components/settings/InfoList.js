import IconRow from '../common/IconRow';
import RowGroup from '../common/RowGroup';

/** A card of explanations. Each of `items` is `{ icon, tone?, title, subtitle }`. */
const InfoList = ({ items }) => (
  <RowGroup>
    {items.map((item) => (
      <IconRow key={item.title} {...item} />
    ))}
  </RowGroup>
);

export default InfoList;
