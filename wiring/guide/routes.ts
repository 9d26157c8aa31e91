import { GuideScreen } from '../../screens/GuideScreen';
import { GuideStepScreen } from '../../screens/GuideStepScreen';
import { ProhibitionsScreen } from '../../screens/ProhibitionsScreen';

export const guideAnytimeRoutes = {};
export const guideOpenRoutes = {};
export const guideGuestRoutes = {
  Guide: { screen: GuideScreen, linking: 'guide' },
  GuideStep: { screen: GuideStepScreen, linking: 'guide/:rite/:stage/:id' },
  Prohibitions: { screen: ProhibitionsScreen, linking: 'guide/prohibitions' },
};
