export const notes = {
  saveTo: 'Notlara kaydet',
  write: 'Not yaz',
  added: 'Notlarınıza eklendi',
};
