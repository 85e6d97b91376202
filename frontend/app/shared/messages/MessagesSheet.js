import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { characterCount, MAX_MESSAGE_LENGTH, messageText } from '../../../../common/fields.js';
import { QUICK_MESSAGES } from '../../../../common/messages.js';
import { Button, IconButton, ModalSheet, Notice, Row } from '../../../components/kit';
import { FormField } from '../../../components/kit/form';
import { useLocationState } from '../../../hooks/useMyPosition';
import { isMoving } from '../../../services/location';
import { sendMessage } from '../../../store/messages/exchange';
import { messagesRead, selectMessages } from '../../../store/messages/slice';
import { Conversation } from './Conversation';

export const DRAFT = z.object({ text: messageText });

const COUNT_SHOWN_FROM = MAX_MESSAGE_LENGTH - 40;

function Composer({ form, send }) {
  const length = characterCount(useWatch({ control: form.control, name: 'text' }));
  const submit = form.handleSubmit(({ text }) => {
    send(text);
    form.reset();
  });
  return (
    <FormField
      form={form}
      name="text"
      label="Your message"
      hideLabel
      placeholder="Write a message"
      returnKeyType="send"
      submitBehavior="submit"
      onSubmitEditing={() => submit()}
      suffix={length >= COUNT_SHOWN_FROM && `${length}/${MAX_MESSAGE_LENGTH}`}
      right={<IconButton icon="send" label="Send" disabled={!length} onPress={() => submit()} />}
    />
  );
}

export function MessagesSheet({ part, name, form, onClose }) {
  const dispatch = useDispatch();
  const messages = useSelector(selectMessages);
  const driving = useLocationState((location) => part === 'driver' && isMoving(location));
  const send = (text) => dispatch(sendMessage(text));

  const newestId = messages.filter(({ from }) => from !== part).at(-1)?.id;
  useEffect(() => {
    if (newestId) dispatch(messagesRead(newestId));
  }, [dispatch, newestId]);

  return (
    <ModalSheet
      visible
      title={name}
      label={`Messages with ${name}`}
      onClose={onClose}
      footer={
        driving ? (
          <Notice icon="car-outline">You can type once the car has stopped.</Notice>
        ) : (
          <Composer form={form} send={send} />
        )
      }
    >
      <Conversation messages={messages} part={part} name={name} />
      <Row wrap gap="sm">
        {QUICK_MESSAGES[part].map((text) => (
          <Button key={text} title={text} variant="secondary" compact onPress={() => send(text)} />
        ))}
      </Row>
    </ModalSheet>
  );
}
