import { tokenize } from 'linkifyjs';
import { StyleSheet } from 'react-native';

import { useDeviceServices } from '../../hooks/useDeviceServices';
import AppText from '../common/AppText';

const WEB_URL_PATTERN = /^https?:\/\//i;

/** Selectable text in which web addresses are links. Other schemes stay plain text. */
const LinkedText = ({ text }) => {
  const { links } = useDeviceServices();

  const renderToken = (token, index) => {
    const url = token.toHref('https');
    if (!token.isLink || !WEB_URL_PATTERN.test(url)) return token.toString();
    return (
      <AppText
        key={index}
        role="link"
        tone="primary"
        style={styles.link}
        onPress={() => links.openUrl(url)}
      >
        {token.toString()}
      </AppText>
    );
  };

  return <AppText selectable>{tokenize(text).map(renderToken)}</AppText>;
};

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});

export default LinkedText;
