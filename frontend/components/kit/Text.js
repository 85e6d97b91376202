import { Text as PaperText } from 'react-native-paper';
import { colors, tones, type } from '../../theme';

const HEADINGS = ['title', 'heading'];

export function Text({ variant = 'body', tone, color, center, style, ...props }) {
  return (
    <PaperText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={type[variant].fontSize > 20 ? 1.4 : 2}
      style={[
        type[variant],
        { color: color ?? tones[tone]?.text ?? type[variant].color ?? colors.ink },
        { flexShrink: 1 },
        center && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
