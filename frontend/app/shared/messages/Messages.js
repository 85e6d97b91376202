import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon, Pill, Row, Text, Touchable } from '../../../components/kit';
import { useZodForm } from '../../../components/kit/form';
import { selectMessages, selectUnreadCount } from '../../../store/messages/slice';
import { colors, radius, space, tones } from '../../../theme';
import { firstName } from '../../../utils/format';
import { DRAFT, MessagesSheet } from './MessagesSheet';

function summaryOf(messages, { part, name, unread }) {
  const theirs = messages.filter(({ from }) => from !== part).at(-1);
  const latest = unread > 0 ? theirs : (messages.find(({ error }) => error) ?? messages.at(-1));
  if (!latest) return `Message ${name}`;
  if (latest.error) return `Not sent: ${latest.text}`;
  return `${latest.from === part ? 'You' : name}: ${latest.text}`;
}

/** A row with the latest message, which opens them all. `part` is 'rider' or 'driver'. */
export function Messages({ ride, part }) {
  const [open, setOpen] = useState(false);
  // Kept here, so that closing the sheet does not lose what was typed.
  const form = useZodForm(DRAFT, { text: '' });
  const messages = useSelector(selectMessages);
  const unread = useSelector((state) => selectUnreadCount(state, part));
  const name = firstName((part === 'rider' ? ride.driver : ride.rider).name);
  const summary = summaryOf(messages, { part, name, unread });

  return (
    <>
      <Touchable
        label={messages.length > 0 ? `Messages, ${unread} new. ${summary}` : summary}
        onPress={() => setOpen(true)}
        style={[styles.row, unread > 0 && styles.unread]}
      >
        <Row gap="sm">
          <Icon name={unread > 0 ? 'chatbubble' : 'chatbubble-outline'} size={18} />
          <Text
            variant={unread > 0 ? 'strong' : 'body'}
            numberOfLines={unread > 0 ? 2 : 1}
            style={styles.summary}
          >
            {summary}
          </Text>
          {unread > 0 && <Pill tone="info" label={`${unread} new`} style={styles.count} />}
        </Row>
      </Touchable>
      {open && <MessagesSheet {...{ part, name, form }} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  unread: { borderColor: tones.info.edge, backgroundColor: tones.info.background },
  summary: { flex: 1 },
  count: { alignSelf: 'center', backgroundColor: colors.surface },
});
