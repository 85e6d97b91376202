import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { Touchable } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';

/** Drawn here, because the platforms' own are too small for a thumb in a car. */
export function Switch({ label, value, onValueChange, disabled, style }) {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={style}
    >
      <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

/** One of a few options, each a card. */
export function Choice({ label, value, onChange, options, style }) {
  return (
    <Stack gap="sm" role="radiogroup" aria-label={label} style={style}>
      {options.map(({ value: option, title, detail, icon }) => (
        <Touchable
          key={option}
          role="radio"
          label={title}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.option, option === value && styles.chosen]}
        >
          <Row>
            {icon && <Icon name={icon} size={24} />}
            <Stack gap={2} grow>
              <Text variant="strong">{title}</Text>
              {Boolean(detail) && <Text variant="small">{detail}</Text>}
            </Stack>
            <Icon
              name={option === value ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={option === value ? colors.ink : colors.muted}
            />
          </Row>
        </Touchable>
      ))}
    </Stack>
  );
}

/** One of a few short options, side by side. */
export function Segments({ value, onChange, options, style }) {
  return (
    <Row gap="sm" wrap role="radiogroup" style={style}>
      {options.map(({ value: option, title }) => (
        <Touchable
          key={option}
          role="radio"
          label={title}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.filled]}
        >
          <Text variant="strong" color={option === value ? colors.onInk : colors.ink}>
            {title}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const outlined = { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.border };

const styles = StyleSheet.create({
  track: { width: 58, padding: 3, borderRadius: radius.round, backgroundColor: colors.stale },
  on: { alignItems: 'flex-end', backgroundColor: colors.pickup },
  disabled: { opacity: 0.5 },
  knob: { width: 28, height: 28, borderRadius: radius.round, backgroundColor: colors.surface },
  option: { ...outlined, minHeight: size.control, padding: space.lg, borderRadius: radius.card },
  chosen: { borderColor: colors.ink },
  segment: { ...outlined, paddingHorizontal: space.lg, borderRadius: radius.round },
  filled: { backgroundColor: colors.ink, borderColor: colors.ink },
});
