import { createContext, type PropsWithChildren, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from './Banner';
import { Button } from './Button';
import type { MainAction } from './List';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { radius, space, themedStyles, useStyles } from './theme';

interface Question<Answer extends string> {
  title: string;
  text: string;
  /** The first is the main one. Cancel is added. */
  answers: Record<Answer, string>;
  destructive?: boolean;
}

interface Toast {
  text: string;
  failed?: boolean;
  action?: MainAction;
}

interface Prompts {
  /** Resolves to the chosen answer, or null on Cancel. */
  ask<Answer extends string>(question: Question<Answer>): Promise<Answer | null>;
  toast(toast: Toast): void;
}

type OpenQuestion = Question<string> & { resolve(answer: string | null): void };

const PromptsContext = createContext<Prompts | null>(null);

export const usePrompts = () => useContext(PromptsContext) as Prompts;

/** Hosts questions and toasts. It sits inside the lock, so locking takes them off the screen too. */
export function PromptsProvider({ children }: PropsWithChildren) {
  const [question, setQuestion] = useState<OpenQuestion>();
  const [toast, setToast] = useState<Toast>();
  const prompts = useMemo(
    () =>
      ({
        ask: (asked) => new Promise<string | null>((resolve) => setQuestion({ ...asked, resolve })),
        toast: setToast,
      }) as Prompts,
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(undefined), toast.failed || toast.action ? 8000 : 4000);
    return () => clearTimeout(timer);
  }, [toast]);

  function answer(chosen: string | null) {
    setQuestion(undefined);
    question?.resolve(chosen);
  }

  return (
    <PromptsContext value={prompts}>
      {children}
      {question && <QuestionSheet question={question} onAnswer={answer} />}
      {toast && <ToastView toast={toast} onDone={() => setToast(undefined)} />}
    </PromptsContext>
  );
}

function QuestionSheet({ question, onAnswer }: { question: OpenQuestion; onAnswer(answer: string | null): void }) {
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

function ToastView({ toast: { text, failed, action }, onDone }: { toast: Toast; onDone(): void }) {
  const styles = useStyles(sheets);
  const act = () => {
    onDone();
    action?.onPress();
  };
  return (
    // High enough to clear the tab bar and the main action above it.
    <View style={[styles.lane, { bottom: useSafeAreaInsets().bottom + 152 }]}>
      <View style={[styles.toast, !action && styles.untouchable]}>
        <Banner tone={failed ? 'danger' : 'accent'} text={text} action={action && { ...action, onPress: act }} />
      </View>
    </View>
  );
}

const sheets = themedStyles(() => ({
  lane: { position: 'absolute', left: space.l, right: space.l, alignItems: 'center', pointerEvents: 'box-none' },
  toast: { width: '100%', maxWidth: 440, borderRadius: radius.m, boxShadow: '0 4px 16px #00000040' },
  untouchable: { pointerEvents: 'none' },
}));
