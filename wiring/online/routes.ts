import { AssistantScreen } from '../../screens/AssistantScreen';
import { CurrencyScreen } from '../../screens/CurrencyScreen';

export const onlineAnytimeRoutes = {};
export const onlineOpenRoutes = {};
export const onlineGuestRoutes = {
  Assistant: { screen: AssistantScreen, linking: 'assistant' },
  Currency: { screen: CurrencyScreen, linking: 'currency' },
};
