import { StyleSheet } from 'react-native';
import { colors, radius, space, tones } from '../../theme';
import { Button, IconButton } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';

const tinted = (tone) => ({
  backgroundColor: tones[tone].background,
  borderColor: tones[tone].edge,
});

export function Pill({ label, tone = 'neutral', icon, style }) {
  return (
    <Row gap="xs" style={[styles.pill, tinted(tone), style]}>
      {icon && <Icon name={icon} size={13} color={tones[tone].text} />}
      <Text variant="small" tone={tone} style={styles.bold}>
        {label}
      </Text>
    </Row>
  );
}

export function Notice({ tone = 'info', icon, title, action, onClose, style, children }) {
  return (
    <Stack
      gap="sm"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, tinted(tone), style]}
    >
      <Row gap="sm" align="flex-start">
        {icon && <Icon name={icon} size={18} color={tones[tone].text} />}
        <Stack gap={2} grow>
          {Boolean(title) && (
            <Text tone={tone} style={[styles.bold, styles.title]}>
              {title}
            </Text>
          )}
          {Boolean(children) && (
            <Text variant="small" tone={tone} style={styles.text}>
              {children}
            </Text>
          )}
        </Stack>
        {onClose && (
          <IconButton
            icon="close"
            label={`Close: ${title}`}
            color={tones[tone].text}
            style={styles.close}
            onPress={onClose}
          />
        )}
      </Row>
      {action && <Button variant="secondary" compact {...action} />}
    </Stack>
  );
}

export function EmptyState({ icon, title, action, style, children }) {
  return (
    <Stack gap="sm" align="center" style={[styles.empty, style]}>
      {icon && <Icon name={icon} size={36} color={colors.muted} />}
      <Text variant="heading" center>
        {title}
      </Text>
      {Boolean(children) && (
        <Text color={colors.muted} center>
          {children}
        </Text>
      )}
      {action && <Button variant="secondary" compact style={styles.action} {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  bold: { fontWeight: '700' },
  notice: { padding: space.md, borderRadius: 12, borderWidth: 1 },
  close: { margin: -space.md, marginLeft: 0 },
  title: { fontSize: 14 },
  text: { lineHeight: 18 },
  empty: { paddingVertical: space.xxl, paddingHorizontal: space.lg },
  action: { marginTop: space.sm, minWidth: 140 },
});
