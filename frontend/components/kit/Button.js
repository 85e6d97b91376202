import { Pressable, StyleSheet } from 'react-native';
import { useElapsed } from '../../hooks/useElapsed';
import { colors, radius, shadow, size, space, tones } from '../../theme';
import { Icon, Spinner } from './Icon';
import { Text } from './Text';

export function Touchable({ label, role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.touchable, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const VARIANTS = {
  primary: { text: colors.onInk, background: colors.ink, edge: colors.ink },
  secondary: { text: colors.ink, background: colors.surface, edge: colors.outline },
  danger: tones.danger,
  text: { text: colors.ink, background: 'transparent', edge: 'transparent' },
};

export function Button(props) {
  const { title, onPress, variant = 'primary', icon, loading, disabled, compact } = props;
  const { text, background, edge } = VARIANTS[variant];
  return (
    <Touchable
      label={props.accessibilityLabel ?? title}
      onPress={onPress}
      disabled={Boolean(disabled || loading || props.early)}
      aria-busy={loading}
      style={[
        styles.button,
        { backgroundColor: background, borderColor: edge },
        compact && styles.compact,
        variant === 'text' && styles.bare,
        disabled && styles.disabled,
        props.style,
      ]}
    >
      {loading && <Spinner size={18} color={text} />}
      {icon && !loading && <Icon name={icon} color={text} />}
      <Text variant="strong" color={text} center style={!compact && styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

export const DOUBLE_TAP_MS = 800;

/**
 * For a step that cannot be taken back, and that appears under the finger that took the last one.
 * It ignores the second half of a double tap. A new `key` makes it wait again.
 */
export function GuardedButton(props) {
  return <Button {...props} early={!useElapsed(DOUBLE_TAP_MS)} />;
}

export function IconButton({ icon, label, onPress, floating, color, disabled, style }) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.round, floating && styles.floating, disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { minHeight: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
  button: {
    minHeight: size.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
  compact: { minHeight: size.touch },
  bare: { minHeight: size.touch, minWidth: size.touch, paddingHorizontal: 0, borderWidth: 0 },
  title: { fontSize: 16 },
  round: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    borderRadius: radius.round,
  },
  floating: { backgroundColor: colors.surface, ...shadow.floating },
});
