import type { Language } from '../../constants/languages';
import type { Counter, HajjType, Programme, Rite, Ruling } from '../../constants/rites';
import type { GuideContent, Passage, StepEntry } from './content';

export type Supplication = Record<
  'id' | 'occasion' | 'arabic' | 'transliteration' | 'meaning' | 'source',
  string
>;

/** The stage tells apart a step that comes more than once, as the tawaf prayer does. */
export type StepAddress = { rite: string; stage: string; id: string };

/** A step at its place in a rite, in one language. */
export type Step = {
  address: StepAddress;
  /** What its progress is kept under. The kinds of Hajj share it wherever they share the step. */
  key: string;
  stageTitle: string;
  optional: boolean;
  /** Null for travel advice and optional steps: a rite is complete without them. */
  number: number | null;
  /** The key of an earlier step that makes this one needless. */
  replacedBy?: string;
  title: string;
  ruling: Ruling;
  when: string;
  counter?: Counter;
  warning?: string;
  todo: string[];
  women: string[];
  intention?: Supplication;
  supplications: Supplication[];
};

export function programmeOf(rite: Rite, hajjType: HajjType): Programme {
  return rite === 'hajj' ? hajjType : rite;
}

export function stepKey({ rite, stage, id }: StepAddress): string {
  return `${rite}/${stage}/${id}`;
}

function known<Entry>(entry: Entry | undefined, name: string): Entry {
  if (entry === undefined) throw new Error(`The guide has nothing named "${name}".`);
  return entry;
}

function byId<Entry extends { id: string }>(entries: Entry[], id: string): Entry {
  const found = entries.find((entry) => entry.id === id);
  return known(found, id);
}

function wordsOfStep(content: GuideContent, entry: StepEntry, language: Language) {
  const text = (passage: Passage) =>
    (typeof passage === 'string' ? known(content.shared[passage], passage) : passage)[language];

  function supplication(id: string): Supplication {
    const { occasion, arabic, transliteration, meaning, source } = byId(content.supplications, id);
    return {
      id,
      arabic,
      occasion: text(occasion),
      transliteration: text(transliteration),
      meaning: text(meaning),
      source: text(source),
    };
  }

  return {
    title: text(entry.title),
    when: text(entry.when),
    warning: entry.warning ? text(entry.warning) : undefined,
    todo: entry.todo.map(text),
    women: entry.women.map(text),
    intention: entry.intention ? supplication(entry.intention) : undefined,
    supplications: entry.supplications.map(supplication),
  };
}

export function riteSteps(
  content: GuideContent,
  { rite, hajjType }: { rite: Rite; hajjType: HajjType },
  language: Language,
): Step[] {
  const placed = content.programmes[programmeOf(rite, hajjType)].stages.flatMap(
    ({ stage, steps, optional = [] }) =>
      steps.map((id) => ({
        address: { rite, stage, id },
        entry: byId(content.steps, id),
        optional: optional.includes(id),
      })),
  );
  const replacements = placed.filter(({ entry }) => entry.replaces);

  let numbered = 0;
  return placed.map(({ address, entry, optional }) => {
    const replacement = replacements.find((other) => other.entry.replaces === entry.id);
    return {
      address,
      key: stepKey(address),
      stageTitle: known(content.stages[address.stage], address.stage)[language],
      optional,
      number: optional || entry.ruling === 'travel' ? null : ++numbered,
      replacedBy: replacement && stepKey(replacement.address),
      ruling: entry.ruling,
      counter: entry.counter,
      ...wordsOfStep(content, entry, language),
    };
  });
}
