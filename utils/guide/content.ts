import type { Words } from '../../constants/languages';
import type { Counter, Programme, Ruling } from '../../constants/rites';
import { once } from '../cache/remember';

/** The words themselves, or their name in shared.json. */
export type Passage = Words | string;

export type StepEntry = {
  id: string;
  title: Passage;
  ruling: Ruling;
  when: Passage;
  counter?: Counter;
  /** A later step that is not needed once this one is done. */
  replaces?: string;
  warning?: Passage;
  todo: Passage[];
  women: Passage[];
  intention?: string;
  supplications: string[];
};

export type SupplicationEntry = {
  id: string;
  occasion: Passage;
  arabic: string;
  transliteration: Passage;
  meaning: Passage;
  source: Passage;
  /** What the Arabic is checked against. */
  hadith?: { collection: string; chapter: number; entry: number };
  verses?: { surah: number; from: number; to: number };
};

export type StageEntry = { stage: string; steps: string[]; optional?: string[] };

export type ProhibitionGroup = {
  id: string;
  kind: 'forbidden' | 'allowed' | 'advice';
  title: Words;
  items: Words[];
};

export type GuideContent = {
  shared: Record<string, Words>;
  stages: Record<string, Words>;
  programmes: Record<Programme, { summary: Words; stages: StageEntry[] }>;
  steps: StepEntry[];
  supplications: SupplicationEntry[];
  prohibitions: ProhibitionGroup[];
};

/** Parsed on first use, so that Home does not wait for it. The build has checked its shape. */
export const bundledGuide = once<GuideContent>(() => ({
  shared: require('../../content/guide/shared.json') as GuideContent['shared'],
  stages: require('../../content/guide/stages.json') as GuideContent['stages'],
  programmes: require('../../content/guide/programmes.json') as GuideContent['programmes'],
  steps: [
    require('../../content/guide/steps/arafat-and-muzdalifah.json'),
    require('../../content/guide/steps/hajj-in-mecca.json'),
    require('../../content/guide/steps/ihram.json'),
    require('../../content/guide/steps/journey.json'),
    require('../../content/guide/steps/mina.json'),
    require('../../content/guide/steps/umrah.json'),
  ].flat() as StepEntry[],
  supplications: [
    require('../../content/guide/supplications/hajj-days.json'),
    require('../../content/guide/supplications/intentions.json'),
    require('../../content/guide/supplications/journey.json'),
    require('../../content/guide/supplications/tawaf-and-say.json'),
  ].flat() as SupplicationEntry[],
  prohibitions: require('../../content/guide/prohibitions.json') as ProhibitionGroup[],
}));
