import { ContactScreen } from '../../screens/ContactScreen';
import { GuestCodeScreen } from '../../screens/GuestCodeScreen';
import { InvitationScreen } from '../../screens/InvitationScreen';

export const accessAnytimeRoutes = {
  Contact: { screen: ContactScreen, linking: 'contact' },
  GuestCode: { screen: GuestCodeScreen, linking: 'guest' },
  Invitation: { screen: InvitationScreen, linking: 'guest/:code' },
};
export const accessOpenRoutes = {};
export const accessGuestRoutes = {};
export { GuestGate } from '../../navigation/GuestGate';
