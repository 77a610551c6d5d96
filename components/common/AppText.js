import { createContext, useContext } from 'react';
import { StyleSheet, Text } from 'react-native';

import { fontWeights, maxFontScales, typography } from '../../theme/typography';
import useAppTheme from '../../theme/useAppTheme';

const NestedTextContext = createContext(false);

/** Text on the type scale. When nested, it inherits whatever its own props do not set. */
const AppText = ({
  variant,
  tone,
  weight,
  align,
  color,
  isTabular,
  style,
  children,
  ...textProps
}) => {
  const { textColors } = useAppTheme();
  const isNested = useContext(NestedTextContext);

  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[
        !isNested && { color: textColors.default },
        typography[isNested ? variant : (variant ?? 'body')],
        (color || tone) && { color: color ?? textColors[tone] },
        weight && { fontWeight: fontWeights[weight] },
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    >
      <NestedTextContext value>{children}</NestedTextContext>
    </Text>
  );
};

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});

export default AppText;
