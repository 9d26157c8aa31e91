import { z } from 'zod';
import type { Words } from '../../constants/languages';
import { COUNTERS, PROGRAMMES, RULINGS } from '../../constants/rites';
import type { Passage, StepEntry } from '../../utils/guide/content';
import { id, text, words } from './fields';

const count = z.int().positive();

function nameAmong(names: string[], what: string) {
  return z.string().refine((name) => names.includes(name), {
    error: ({ input }) => `"${String(input)}" is not ${what}`,
  });
}

/** A plain union would not say which language is missing. */
function passageIn(shared: Record<string, Words>) {
  const name = nameAmong(Object.keys(shared), 'a name in shared.json');
  return z.custom<Passage>().superRefine((passage, context) => {
    const { error } = (typeof passage === 'string' ? name : words).safeParse(passage);
    for (const { path, message } of error?.issues ?? []) {
      context.addIssue({ code: 'custom', path, message });
    }
  });
}

function allDiffer(names: string[]): boolean {
  return new Set(names).size === names.length;
}

export const namedWordsSchema = z.record(z.string(), words);

export const prohibitionsSchema = z.array(
  z.strictObject({
    id,
    kind: z.enum(['forbidden', 'allowed', 'advice']),
    title: words,
    items: z.array(words).min(1, 'must not be empty'),
  }),
);

export function supplicationsSchema(shared: Record<string, Words>) {
  const passage = passageIn(shared);
  return z.array(
    z.strictObject({
      id,
      occasion: passage,
      arabic: text.regex(/^[\u0600-\u06FF ]*$/, 'may hold only Arabic letters, marks and commas'),
      transliteration: passage,
      meaning: passage,
      source: passage,
      hadith: z.strictObject({ collection: text, chapter: count, entry: count }).optional(),
      verses: z.strictObject({ surah: count, from: count, to: count }).optional(),
    }),
  );
}

export function stepsSchema(shared: Record<string, Words>, supplicationIds: string[]) {
  const passage = passageIn(shared);
  const paragraphs = z.array(passage).min(1, 'must not be empty');
  const supplication = nameAmong(supplicationIds, 'the id of a supplication');
  return z.array(
    z.strictObject({
      id,
      title: passage,
      ruling: z.enum(RULINGS),
      when: passage,
      counter: z.enum(COUNTERS).optional(),
      replaces: id.optional(),
      warning: passage.optional(),
      todo: paragraphs,
      women: paragraphs,
      intention: supplication.optional(),
      supplications: z.array(supplication).refine(allDiffer, 'lists a supplication twice'),
    }),
  );
}

export function programmesSchema(stageNames: string[], entries: StepEntry[]) {
  const ids = entries.map((entry) => entry.id);
  const farzIds = entries.filter(({ ruling }) => ruling === 'farz').map((entry) => entry.id);
  const stepIds = z
    .array(nameAmong(ids, 'the id of a step'))
    .refine(allDiffer, 'lists a step twice');

  const stage = z
    .strictObject({
      stage: nameAmong(stageNames, 'a name in stages.json'),
      steps: stepIds.min(1, 'must not be empty'),
      optional: stepIds.optional(),
    })
    .superRefine(({ steps, optional = [] }, context) => {
      const refuse = (message: string) =>
        context.addIssue({ code: 'custom', path: ['optional'], message });
      for (const step of optional) {
        if (!steps.includes(step)) refuse(`"${step}" is not among this stage's steps`);
        if (farzIds.includes(step)) refuse(`"${step}" is farz, so it cannot be optional`);
      }
    });
  const stages = z
    .array(stage)
    .min(1, 'must not be empty')
    .refine((all) => allDiffer(all.map((entry) => entry.stage)), 'lists a stage twice');
  return z.record(z.enum(PROGRAMMES), z.strictObject({ summary: words, stages }));
}
