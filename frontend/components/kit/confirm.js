import { createContext, useCallback, useContext, useEffect, useId, useState } from 'react';
import { colors } from '../../theme';
import { Button } from './Button';
import { ModalSheet } from './ModalSheet';
import { Text } from './Text';

const AskContext = createContext(null);

const closeFor = (asker) => (open) => (open?.asker === asker ? null : open);

/**
 * Returns `ask(Sheet, props)`, which shows a sheet and resolves to what it passes to `onAnswer`.
 * A question closes unanswered when the component that asked it goes.
 */
export function useAsk() {
  const setOpen = useContext(AskContext);
  const asker = useId();
  useEffect(() => () => setOpen(closeFor(asker)), [asker, setOpen]);
  return useCallback(
    (Sheet, props) => new Promise((resolve) => setOpen({ asker, Sheet, props, resolve })),
    [asker, setOpen],
  );
}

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
  function handleAnswer(answer) {
    setOpen(closeFor(open.asker));
    open.resolve(answer);
  }
  return (
    <AskContext value={setOpen}>
      {children}
      {open && <open.Sheet {...open.props} onAnswer={handleAnswer} />}
    </AskContext>
  );
}
