import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radius, size, space, tones } from '../../theme';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { useMaxTextScale } from './textSize';

export function Field(props) {
  const { label, hideLabel, error, hint, suffix, left, right, style, inputStyle, ...input } = props;
  const [focused, setFocused] = useState(false);
  const noteFocus = (isFocused, handler) => (event) => {
    setFocused(isFocused);
    handler?.(event);
  };
  return (
    <Stack gap={6} style={style}>
      {!hideLabel && <Text variant="strong">{label}</Text>}
      <Row gap="sm" style={[styles.box, focused && styles.focused, error && styles.wrong]}>
        {left}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={useMaxTextScale()}
          style={[styles.input, input.multiline && styles.multiline, inputStyle]}
          {...input}
          onFocus={noteFocus(true, input.onFocus)}
          onBlur={noteFocus(false, input.onBlur)}
        />
        {Boolean(suffix) && (
          <Text variant="small" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {right}
      </Row>
      {Boolean(error) && (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && <Text variant="small">{hint}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.control,
    paddingHorizontal: space.lg,
    backgroundColor: colors.field,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.ink },
  wrong: { borderColor: tones.danger.text },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontSize: 16,
    color: colors.ink,
    // The field's border shows the focus, so the browser's own outline is hidden.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // A margin, since text that scrolls would run through padding and into the border.
  multiline: { minHeight: 56, marginVertical: space.md, textAlignVertical: 'top' },
  suffix: { flexShrink: 0 },
});
