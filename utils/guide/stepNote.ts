import type { Translate } from '../../locales/i18n';
import type { Step } from './steps';

/** The whole step as plain text, to keep among the pilgrim's notes. */
export function stepNote(step: Step, t: Translate): { title: string; body: string } {
  const recited = step.intention ? [step.intention, ...step.supplications] : step.supplications;
  const paragraphs = [
    `${t(`guide.rulings.${step.ruling}.name`)} · ${step.when}`,
    step.warning,
    ...step.todo,
    [t('guide.step.women'), ...step.women].join('\n'),
    ...recited.map(({ occasion, arabic, transliteration, meaning, source }) =>
      [occasion, arabic, transliteration, meaning, source].join('\n'),
    ),
  ];
  return { title: step.title, body: paragraphs.filter(Boolean).join('\n\n') };
}
