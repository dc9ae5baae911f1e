import { createContext, type PropsWithChildren, useCallback, useContext, useMemo, useRef, useState } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { type Toast, ToastHost } from './Toast';

interface Question<Answer extends string> {
  title: string;
  text: string;
  /** The first is the main one. Cancel is added. */
  answers: Record<Answer, string>;
  destructive?: boolean;
}

interface Prompts {
  /** Resolves to the chosen answer, or null on Cancel. */
  ask<Answer extends string>(question: Question<Answer>): Promise<Answer | null>;
  toast(toast: Toast): void;
  /** Closes any open question, as its Cancel does. */
  cancel(): void;
}

const PromptsContext = createContext<Prompts | null>(null);

export const usePrompts = () => useContext(PromptsContext) as Prompts;

/** Hosts questions and toasts. It sits inside the lock, so locking takes them off the screen too. */
export function PromptsProvider({ children }: PropsWithChildren) {
  const [question, setQuestion] = useState<Question<string>>();
  const [toast, setToast] = useState<Toast>();
  const resolve = useRef<(answer: string | null) => void>(undefined);
  const answer = useCallback((chosen: string | null) => {
    if (!resolve.current) return;
    setQuestion(undefined);
    resolve.current(chosen);
    resolve.current = undefined;
  }, []);
  const prompts = useMemo(
    () =>
      ({
        ask: (asked) =>
          new Promise<string | null>((answered) => {
            resolve.current = answered;
            setQuestion(asked);
          }),
        toast: setToast,
        cancel: () => answer(null),
      }) as Prompts,
    [answer],
  );

  return (
    <PromptsContext value={prompts}>
      <ToastHost toast={toast} onDone={() => setToast(undefined)}>
        {children}
        {question && <QuestionSheet question={question} onAnswer={answer} />}
      </ToastHost>
    </PromptsContext>
  );
}

function QuestionSheet({ question, onAnswer }: { question: Question<string>; onAnswer(answer: string | null): void }) {
  const main = question.destructive ? 'danger' : 'primary';
  const buttons = Object.entries(question.answers).map(([key, label], index) => (
    <Button key={key} kind={index === 0 ? main : 'secondary'} label={label} onPress={() => onAnswer(key)} />
  ));
  buttons.push(<Button key="cancel" kind="quiet" label="Cancel" onPress={() => onAnswer(null)} />);
  return (
    <Sheet title={question.title} onClose={() => onAnswer(null)} footer={buttons}>
      <Text>{question.text}</Text>
    </Sheet>
  );
}
