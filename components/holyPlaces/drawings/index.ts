import type { ComponentType } from 'react';
import { JabalAlNur, JannatAlMualla, MasjidAisha, Thawr } from './mecca';
import { DhulHulayfa, JannatAlBaqi, MasjidAnNabawi, Qiblatayn, Quba, Rawda, Uhud } from './medina';
import { Arafat, Jamarat, MasjidAlHaram, Mina, Muzdalifah, SafaAndMarwa, TheKaaba } from './rites';

/** By the place's id in content/places. */
export const DRAWINGS: Partial<Record<string, ComponentType>> = {
  'masjid-al-haram': MasjidAlHaram,
  kaaba: TheKaaba,
  'safa-marwa': SafaAndMarwa,
  arafat: Arafat,
  muzdalifa: Muzdalifah,
  mina: Mina,
  jamarat: Jamarat,
  'jabal-al-nur': JabalAlNur,
  thawr: Thawr,
  'jannat-al-mualla': JannatAlMualla,
  'masjid-aisha': MasjidAisha,
  'masjid-an-nabawi': MasjidAnNabawi,
  rawda: Rawda,
  'jannat-al-baqi': JannatAlBaqi,
  quba: Quba,
  qiblatayn: Qiblatayn,
  uhud: Uhud,
  'dhul-hulayfa': DhulHulayfa,
};
