import type { ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, sizes } from '@/theme/tokens';

interface Props extends AccessibilityProps {
  children: ReactNode;
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({
  children,
  style,
  onPress,
  role = 'button',
  ...rest
}: Props): ReactNode {
  // In a browser, the space bar presses only buttons by itself.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  };
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={() => onPress()}
      style={[styles.target, style]}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target, justifyContent: 'center' },
});
