import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import FieldFocusContext from './FieldFocusContext';

/** A scroll view that keeps the focused field visible, also after the keyboard shrinks it. */
const FormScrollView = ({ children, contentStyle, ...scrollViewProps }) => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedFieldRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToField = useCallback((field) => {
    focusedFieldRef.current = field;
    field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + spacing.lg - viewport.height;
      const maxOffset = Math.max(0, top - spacing.lg);
      const offset = Math.min(Math.max(viewport.offset, minOffset), maxOffset);
      if (offset !== viewport.offset) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }, []);

  const handleLayout = (event) => {
    viewportRef.current.height = event.nativeEvent.layout.height;
    scrollToField(focusedFieldRef.current);
  };

  const handleScroll = (event) => {
    viewportRef.current.offset = event.nativeEvent.contentOffset.y;
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onLayout={handleLayout}
      onScroll={handleScroll}
      contentContainerStyle={styles.grow}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={[styles.grow, contentStyle]}>
        <FieldFocusContext value={scrollToField}>{children}</FieldFocusContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});

export default FormScrollView;
