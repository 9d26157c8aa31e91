export const countdown = { title: 'Canlı geri sayım' };
