import { createContext, useCallback, useContext, useState } from 'react';
import { colors } from '../../theme';
import { Button } from './Button';
import { ModalSheet } from './Sheet';
import { Text } from './Text';

const AskContext = createContext(null);

/** Returns `ask(Sheet, props)`, which shows a sheet and resolves to what it passes to `onAnswer`. */
export const useAsk = () => useContext(AskContext);

export function useConfirm() {
  const ask = useAsk();
  return useCallback((question) => ask(Question, question), [ask]);
}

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

export function AskProvider({ children }) {
  const [open, setOpen] = useState(null);
  const ask = useCallback(
    (Sheet, props) => new Promise((resolve) => setOpen({ Sheet, props, resolve })),
    [],
  );
  function handleAnswer(answer) {
    setOpen(null);
    open.resolve(answer);
  }
  return (
    <AskContext value={ask}>
      {children}
      {open && <open.Sheet {...open.props} onAnswer={handleAnswer} />}
    </AskContext>
  );
}
