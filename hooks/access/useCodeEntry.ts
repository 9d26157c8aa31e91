import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CodeRefusal } from '../../stores/accessStore';
import { codeDigits, formatCode } from '../../utils/access/guestCode';
import { useToast } from '../useOverlays';
import { useStores } from '../useStores';

export type CodeEntryOptions = {
  /** A code that came by link. It is tried at once. */
  invited?: string;
  onAccepted?: () => void;
};

export function useCodeEntry({ invited, onAccepted }: CodeEntryOptions) {
  const { t } = useTranslation();
  const { access } = useStores();
  const toast = useToast();
  const [digits, setDigits] = useState(() => codeDigits(invited ?? ''));
  const [checking, setChecking] = useState(invited !== undefined);
  const [problem, setProblem] = useState<CodeRefusal | 'notSaved' | null>(null);

  function finish(outcome: typeof problem) {
    setChecking(false);
    setProblem(outcome);
    if (outcome) return;
    toast(t('access.accepted'));
    onAccepted?.();
  }

  const tryCode = useEffectEvent(() => access.enter(digits).then(finish, () => finish('notSaved')));

  useEffect(() => {
    if (checking) void tryCode();
  }, [checking]);

  function type(text: string) {
    if (checking) return;
    setDigits(codeDigits(text));
    setProblem(null);
  }

  function submit() {
    setProblem(null);
    setChecking(true);
  }

  const error = problem ? t(`access.problems.${problem}`, { typed: digits.length }) : undefined;
  return { text: formatCode(digits), error, checking, type, submit };
}
