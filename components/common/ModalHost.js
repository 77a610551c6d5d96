import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import ModalCountContext from './ModalCountContext';

/** Hosts sheets and dialogs, and hides `children` from screen readers while one is open. */
const ModalHost = ({ children }) => {
  const [modalCount, setModalCount] = useState(0);

  return (
    <ModalCountContext value={setModalCount}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={modalCount > 0}
          importantForAccessibility={modalCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </ModalCountContext>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default ModalHost;
