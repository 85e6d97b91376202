import { createContext, useCallback, useContext, useState } from 'react';
import { colors } from '../../theme';
import { Button } from './Button';
import { ModalSheet } from './Sheet';
import { Text } from './Text';

const ConfirmContext = createContext(null);

/** Returns a function that asks a question and resolves to the answer. */
export const useConfirm = () => useContext(ConfirmContext);

function Question({ title, message, confirmLabel, cancelLabel = 'Go back', danger, onAnswer }) {
  return (
    <ModalSheet
      visible
      title={title}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button
            title={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button title={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        </>
      }
    >
      {Boolean(message) && <Text color={colors.muted}>{message}</Text>}
    </ModalSheet>
  );
}

export function ConfirmProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const confirm = useCallback(
    (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })),
    [],
  );
  function answer(confirmed) {
    setQuestion(null);
    question.resolve(confirmed);
  }
  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && <Question {...question} onAnswer={answer} />}
    </ConfirmContext>
  );
}
