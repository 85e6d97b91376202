import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, Stack, Text } from '../../../components/kit';
import { deliverMessage } from '../../../store/messages/exchange';
import { colors, radius, space } from '../../../theme';

/** Leaves room for the one-tap replies and the field under it. */
const SHARE_OF_SCREEN = 0.35;

function Bubble({ message, mine, sender }) {
  const dispatch = useDispatch();
  const { text, createdAt, error } = message;
  return (
    <Stack gap={2} align={mine ? 'flex-end' : 'flex-start'}>
      <View style={[styles.bubble, mine && styles.mine]}>
        <Text aria-label={`${sender}: ${text}`} color={mine ? colors.onInk : colors.ink}>
          {text}
        </Text>
      </View>
      {!createdAt && !error && <Text variant="small">Sending…</Text>}
      {Boolean(error) && (
        <>
          <Text variant="small" tone="danger" role="alert">
            Not sent. {error}
          </Text>
          <Button
            title="Send again"
            variant="text"
            compact
            onPress={() => dispatch(deliverMessage(message))}
          />
        </>
      )}
    </Stack>
  );
}

export function Conversation({ messages, part, name }) {
  const list = useRef();
  const maxHeight = useWindowDimensions().height * SHARE_OF_SCREEN;
  if (messages.length === 0) {
    return <Text variant="small">Only {name} sees these. They are erased when the ride ends.</Text>;
  }
  return (
    <ScrollView
      ref={list}
      role="log"
      tabIndex={0}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight }}
      contentContainerStyle={styles.list}
      onContentSizeChange={() => list.current.scrollToEnd({ animated: false })}
    >
      {messages.map((message) => {
        const mine = message.from === part;
        return <Bubble key={message.id} {...{ message, mine }} sender={mine ? 'You' : name} />;
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  mine: { backgroundColor: colors.ink },
});
