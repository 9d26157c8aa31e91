import Constants from 'expo-constants';
import { bundledOperator } from '../../../services/phone/operator';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

test("the operator comes from the app's config", () => {
  Constants.expoConfig.extra = { operator: { name: 'Acente' } };
  expect(bundledOperator()).toEqual({ name: 'Acente' });
});

test('a build with no operator says how to give it one', () => {
  Constants.expoConfig.extra = {};
  expect(bundledOperator).toThrow('OPERATOR_FILE');
});
