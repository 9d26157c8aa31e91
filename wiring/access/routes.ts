import { AboutScreen } from '../../screens/AboutScreen';
import { ContactScreen } from '../../screens/ContactScreen';
import { CreditsScreen } from '../../screens/CreditsScreen';
import { GuestCodeScreen } from '../../screens/GuestCodeScreen';
import { InvitationScreen } from '../../screens/InvitationScreen';
import { NoteScreen } from '../../screens/NoteScreen';
import { NotesScreen } from '../../screens/NotesScreen';

export const accessAnytimeRoutes = {
  About: { screen: AboutScreen, linking: 'about' },
  Credits: { screen: CreditsScreen, linking: 'credits' },
  Contact: { screen: ContactScreen, linking: 'contact' },
  GuestCode: { screen: GuestCodeScreen, linking: 'guest' },
  Invitation: { screen: InvitationScreen, linking: 'guest/:code' },
};
export const accessOpenRoutes = {};
export const accessGuestRoutes = {
  Notes: { screen: NotesScreen, linking: 'notes' },
  Note: { screen: NoteScreen, linking: 'notes/:id' },
};
export { GuestGate } from '../../navigation/GuestGate';
