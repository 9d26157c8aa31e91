import type { StaticScreenProps } from '@react-navigation/native';
import { useLeave } from '../hooks/useLeave';
import { GateScreen } from './GateScreen';

type InvitationScreenProps = StaticScreenProps<{ code: string }>;

/** Where an invitation's link leads. With a good code it steps aside for whatever was open. */
export function InvitationScreen({ route }: InvitationScreenProps) {
  const { code } = route.params;
  return <GateScreen key={code} invited={code} onAccepted={useLeave()} />;
}
