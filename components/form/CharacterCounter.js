import { countCharacters, formatNumber } from '../../utils/text';
import AppText from '../common/AppText';

const CharacterCounter = ({ text, maxLength }) => {
  const characterCount = countCharacters(text);

  return (
    <AppText variant="small" tone={characterCount > maxLength ? 'danger' : 'secondary'} isTabular>
      {`${formatNumber(characterCount)}/${formatNumber(maxLength)}`}
    </AppText>
  );
};

export default CharacterCounter;
