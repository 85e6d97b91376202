import { Text as PaperText } from 'react-native-paper';
import { colors, tones, type } from '../../theme';
import { useMaxTextScale } from './textSize';

const HEADINGS = ['title', 'heading'];
/** Without `minWidth`, a browser lets one long word, such as an e-mail address, overflow its row. */
const SHRINKS = { flexShrink: 1, minWidth: 0 };

export function Text({ variant = 'body', tone, color, center, style, ...props }) {
  return (
    <PaperText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={useMaxTextScale(variant)}
      style={[
        type[variant],
        { color: color ?? tones[tone]?.text ?? type[variant].color ?? colors.ink },
        SHRINKS,
        center && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
