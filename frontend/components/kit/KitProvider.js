import { Pressable, StyleSheet } from 'react-native';
import { Portal, ThemeProvider, useTheme } from 'react-native-paper';
import Toast from 'react-native-toast-message';
import { colors, radius, shadow, space, tones } from '../../theme';
import { AskProvider } from './confirm';
import { TapShieldProvider } from './TapShield';
import { Text } from './Text';
import { useEdges } from './useEdges';

// Laid over Paper's default. Importing `MD3LightTheme` would ship all of Paper's components.
const THEME_CHANGES = {
  fonts: { default: { fontFamily: 'System', letterSpacing: 0 } },
  colors: {
    primary: colors.ink,
    onPrimary: colors.onInk,
    background: colors.page,
    surface: colors.surface,
    onSurface: colors.ink,
    surfaceVariant: colors.field,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.border,
    error: tones.danger.text,
    backdrop: colors.scrim,
  },
};

/** It covers Back and the online switch, so a tap puts it away. It then stays mounted, out of sight. */
function ToastCard({ text1: title, text2: message, edge, isVisible, hide }) {
  if (!message) return null;
  return (
    <Pressable
      role="alert"
      aria-hidden={!isVisible}
      tabIndex={-1}
      onPress={() => hide()}
      style={[styles.toast, { borderLeftColor: edge }]}
    >
      {Boolean(title) && <Text variant="strong">{title}</Text>}
      <Text>{message}</Text>
    </Pressable>
  );
}

const TOASTS = {
  error: (toast) => <ToastCard {...toast} edge={tones.danger.text} />,
  success: (toast) => <ToastCard {...toast} edge={colors.pickup} />,
  info: (toast) => <ToastCard {...toast} edge={colors.route} />,
};

/** What the kit needs above it: the theme, and a place for sheets, questions and toasts. */
export function KitProvider({ children }) {
  const { top } = useEdges();
  const paperTheme = useTheme(THEME_CHANGES);
  return (
    <ThemeProvider theme={paperTheme}>
      <TapShieldProvider>
        <Portal.Host>
          <AskProvider>{children}</AskProvider>
        </Portal.Host>
      </TapShieldProvider>
      <Toast config={TOASTS} topOffset={top + space.lg} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    gap: 2,
    marginHorizontal: space.lg,
    padding: space.lg,
    borderLeftWidth: 5,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadow.floating,
  },
});
