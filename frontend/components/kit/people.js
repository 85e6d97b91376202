import { Avatar as PaperAvatar } from 'react-native-paper';
import { SERVER_URL } from '../../services/server/address';
import { colors, size as sizes } from '../../theme';
import { plural } from '../../utils/format';
import { Touchable } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

const initialsOf = (name) =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();

export function Avatar({ name, photoUrl, size = 48, style }) {
  const shared = { size, 'aria-hidden': true, style: [{ backgroundColor: colors.border }, style] };
  if (photoUrl) {
    const uri = photoUrl.startsWith('/') ? SERVER_URL + photoUrl : photoUrl;
    return <PaperAvatar.Image source={{ uri }} {...shared} />;
  }
  return (
    <PaperAvatar.Text
      label={initialsOf(name ?? '')}
      color={colors.ink}
      maxFontSizeMultiplier={1}
      labelStyle={{ fontSize: size * 0.36, lineHeight: size, fontWeight: '800' }}
      {...shared}
    />
  );
}

const STARS = [1, 2, 3, 4, 5];

/** Shows a rating, or with `onChange` asks for one. */
export function Stars({ value, onChange, size = onChange ? 36 : 16, style }) {
  const star = (count) => (
    <Icon
      key={count}
      name={count <= value ? 'star' : 'star-outline'}
      size={size}
      color={colors.star}
    />
  );
  if (!onChange) {
    return (
      <Row gap={2} accessible role="img" aria-label={`${value} of 5 stars`} style={style}>
        {STARS.map(star)}
      </Row>
    );
  }
  return (
    <Row gap="xs" style={[{ justifyContent: 'center' }, style]}>
      {STARS.map((count) => (
        <Touchable
          key={count}
          label={plural(count, 'star')}
          accessibilityState={{ selected: count === value }}
          onPress={() => onChange(count)}
          style={{ minWidth: sizes.touch, alignItems: 'center' }}
        >
          {star(count)}
        </Touchable>
      ))}
    </Row>
  );
}

export function RatingBadge({ ratingAvg, ratingCount, style }) {
  const average = ratingCount ? ratingAvg.toFixed(1) : null;
  return (
    <Row
      gap={3}
      accessible
      role="img"
      aria-label={average ? `Rated ${average} of 5` : 'New, not rated yet'}
      style={style}
    >
      <Icon name="star" size={14} color={colors.star} />
      <Text style={{ flexShrink: 0 }}>{average ?? 'New'}</Text>
    </Row>
  );
}
