import { StackActions, useNavigation } from '@react-navigation/native';
import type { Step } from '../../utils/guide/steps';

/** Shows a step in place of this one, so that Back is always the list. With none, shows the list. */
export function useTurnToStep(): (step?: Step) => void {
  const navigation = useNavigation();
  return (step) =>
    navigation.dispatch(
      step ? StackActions.replace('GuideStep', step.address) : StackActions.popTo('Guide'),
    );
}
