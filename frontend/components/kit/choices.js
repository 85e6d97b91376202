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

function Radios({ options, value, onChange, Face, style, checkedStyle }) {
  return options.map((option) => {
    const checked = option.value === value;
    return (
      <Touchable
        key={option.value}
        role="radio"
        label={option.title}
        aria-checked={checked}
        onPress={() => onChange(option.value)}
        style={[style, checked && checkedStyle]}
      >
        <Face {...option} checked={checked} />
      </Touchable>
    );
  });
}

function ChoiceFace({ title, detail, icon, checked }) {
  return (
    <Row>
      {icon && <Icon name={icon} size={24} />}
      <Stack gap={2} grow>
        <Text variant="strong">{title}</Text>
        {Boolean(detail) && <Text variant="small">{detail}</Text>}
      </Stack>
      <Icon
        name={checked ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={checked ? colors.ink : colors.muted}
      />
    </Row>
  );
}

/** One of a few options, each a card. */
export function Choice({ label, style, ...choice }) {
  return (
    <Stack gap="sm" role="radiogroup" aria-label={label} style={style}>
      <Radios {...choice} Face={ChoiceFace} style={styles.option} checkedStyle={styles.chosen} />
    </Stack>
  );
}

function SegmentFace({ title, checked }) {
  return (
    <Text variant="strong" color={checked ? colors.onInk : colors.ink}>
      {title}
    </Text>
  );
}

/** One of a few short options, side by side. */
export function Segments({ style, ...choice }) {
  return (
    <Row gap="sm" wrap role="radiogroup" style={style}>
      <Radios {...choice} Face={SegmentFace} style={styles.segment} checkedStyle={styles.filled} />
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
