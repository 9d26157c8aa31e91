import { GuestCard } from '../components/access/GuestCard';
import { AlertsBanner } from '../components/alerts/AlertsBanner';
import { FeatureTiles } from '../components/features/FeatureTiles';
import { ArefeCard } from '../components/guide/ArefeCard';
import { HomeHeader } from '../components/home/HomeHeader';
import { NextPrayerHero } from '../components/home/NextPrayerHero';
import { TodayCard } from '../components/home/TodayCard';
import { CityClockBanner } from '../components/place/CityClockBanner';
import { PlaceBanner } from '../components/place/PlaceBanner';
import { Screen } from '../components/ui/Screen';

export function HomeScreen() {
  return (
    <Screen scene={<HomeHeader />}>
      <NextPrayerHero />
      <PlaceBanner tone="fault" />
      <AlertsBanner />
      <ArefeCard />
      <TodayCard />
      <CityClockBanner />
      <PlaceBanner tone="notice" />
      <GuestCard />
      <FeatureTiles />
    </Screen>
  );
}
