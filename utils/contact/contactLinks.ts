import { toWesternDigits } from '../text/digits';

export function dialLink(number: string): string {
  return `tel:${toWesternDigits(number).replace(/[^+\d]/g, '')}`;
}

/** The number has to be international. A message is put in the chat, ready to send. */
export function whatsAppLink(number: string, message?: string): string {
  const chat = `https://wa.me/${number.replace(/\D/g, '')}`;
  return message ? `${chat}?text=${encodeURIComponent(message)}` : chat;
}

export function mailLink(address: string): string {
  return `mailto:${address}`;
}
