import { useLingui } from '@lingui/react/macro';
import { create } from 'zustand';
import { Button } from '../controls/Button';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';
import type { Question } from './confirm';
import { Sheet } from './Sheet';

const useWaiting = create<{ questions: (Question & { resolve: (answer: boolean) => void })[] }>(
  () => ({ questions: [] }),
);

/** React Native's Alert does nothing in a browser. */
export const confirm = (question: Question) =>
  new Promise<boolean>((resolve) => {
    useWaiting.setState(({ questions }) => ({
      questions: [...questions, { ...question, resolve }],
    }));
  });

export function ConfirmHost() {
  const { t } = useLingui();
  const [question, ...later] = useWaiting().questions;
  if (!question) return null;

  const answer = (isConfirmed: boolean) => {
    useWaiting.setState({ questions: later });
    question.resolve(isConfirmed);
  };

  return (
    <Sheet open title={question.title} onClose={() => answer(false)}>
      {!!question.message && <Text>{question.message}</Text>}
      <Row align="stretch">
        <Button grow label={question.cancelLabel ?? t`Cancel`} onPress={() => answer(false)} />
        <Button
          grow
          size="regular"
          variant={question.danger ? 'danger' : 'primary'}
          label={question.confirmLabel}
          onPress={() => answer(true)}
        />
      </Row>
    </Sheet>
  );
}
