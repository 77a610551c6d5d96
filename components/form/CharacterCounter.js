import AppText from '../common/AppText';
import countCharacters from './countCharacters';

const CharacterCounter = ({ text, maxLength }) => {
  const characterCount = countCharacters(text);

  return (
    <AppText variant="small" tone={characterCount > maxLength ? 'danger' : 'secondary'} isTabular>
      {`${characterCount}/${maxLength}`}
    </AppText>
  );
};

export default CharacterCounter;
