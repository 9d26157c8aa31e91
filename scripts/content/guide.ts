import path from 'node:path';
import type { z } from 'zod';
import type { GuideContent } from '../../utils/guide/content';
import { readJson } from '../support/readJson';
import { ContentError } from '../support/readText';
import {
  namedWordsSchema,
  programmesSchema,
  prohibitionsSchema,
  stepsSchema,
  supplicationsSchema,
} from './guideSchemas';

// The files that `bundledGuide` loads. A step in any other file would never reach the app.
const STEP_FILES = ['arafat-and-muzdalifah', 'hajj-in-mecca', 'ihram', 'journey', 'mina', 'umrah'];
const SUPPLICATION_FILES = ['hajj-days', 'intentions', 'journey', 'tawaf-and-say'];

function readEntries<Entry extends { id: string }>(
  folder: string,
  names: string[],
  schema: z.ZodType<Entry[]>,
) {
  const entries = new Map<string, { file: string; entry: Entry }>();
  for (const name of names) {
    const file = path.join(folder, `${name}.json`);
    for (const entry of readJson(file, schema)) {
      const first = entries.get(entry.id);
      if (first) {
        const taken = `is already used in ${path.basename(first.file)}`;
        throw new ContentError(file, [`"${entry.id}" > id: ${taken}`]);
      }
      entries.set(entry.id, { file, entry });
    }
  }
  return entries;
}

/** Gives the guide, or throws a `ContentError` that names the file, the step and the field. */
export function checkGuide(folder = 'content/guide'): GuideContent {
  const within = (name: string) => path.join(folder, name);
  const shared = readJson(within('shared.json'), namedWordsSchema);
  const stages = readJson(within('stages.json'), namedWordsSchema);
  const supplications = readEntries(
    within('supplications'),
    SUPPLICATION_FILES,
    supplicationsSchema(shared),
  );
  const stepsById = readEntries(
    within('steps'),
    STEP_FILES,
    stepsSchema(shared, [...supplications.keys()]),
  );

  const steps = [...stepsById.values()].map(({ file, entry }) => {
    if (entry.replaces === undefined || stepsById.has(entry.replaces)) return entry;
    const unknown = `"${entry.replaces}" is not the id of a step`;
    throw new ContentError(file, [`"${entry.id}" > replaces: ${unknown}`]);
  });

  return {
    shared,
    stages,
    steps,
    supplications: [...supplications.values()].map(({ entry }) => entry),
    programmes: readJson(within('programmes.json'), programmesSchema(Object.keys(stages), steps)),
    prohibitions: readJson(within('prohibitions.json'), prohibitionsSchema),
  };
}
