import type { contact as turkish } from '../tr/contact';

export const contact: typeof turkish = {
  yourOperator: 'Your operator',
  whatsapp: 'WhatsApp',
  phone: 'Call',
  email: 'E-mail',
  dutyPhone: 'Duty line in Saudi Arabia',
  callOperator: 'Call your operator',
  emergencyTitle: 'Emergency numbers in Saudi Arabia',
  helpTitle: 'Help lines',
  numbers: {
    emergency: 'All emergencies',
    ambulance: 'Ambulance',
    police: 'Police',
    fire: 'Fire',
    traffic: 'Traffic accidents',
    health: 'Health advice line',
    pilgrimCare: 'Ministry of Hajj and Umrah',
    consulate: 'Turkish consular call centre',
  },
  cannotOpen: 'No app on your phone could open this. You can copy it instead.',
};
