import { GuestCard } from '../components/access/GuestCard';
import { AlertsBanner } from '../components/alerts/AlertsBanner';
import { FeatureTiles } from '../components/features/FeatureTiles';
import { ArefeCard } from '../components/guide/ArefeCard';
import { HomeHeader } from '../components/home/HomeHeader';
import { NextPrayerHero } from '../components/home/NextPrayerHero';
import { TodayCard } from '../components/home/TodayCard';
import { CityClockBanner } from '../components/place/CityClockBanner';
import { PlaceBanner } from '../components/place/PlaceBanner';
import { RecitationPlayer } from '../components/quran/RecitationPlayer';
import { Screen } from '../components/ui/Screen';
import { useIsReciting } from '../hooks/quran/useIsReciting';
import { useLargeText } from '../hooks/useTheme';

export function HomeScreen() {
  const reciting = useIsReciting();
  // With large text the hero fills the first screenful, and would hide a wrong city or silent alerts.
  const warningsFirst = useLargeText();

  return (
    <Screen scene={<HomeHeader />} footer={reciting && <RecitationPlayer />}>
      {warningsFirst && <Warnings />}
      <NextPrayerHero />
      {!warningsFirst && <Warnings />}
      <ArefeCard />
      <TodayCard />
      <CityClockBanner />
      <PlaceBanner tone="notice" />
      <GuestCard />
      <FeatureTiles />
    </Screen>
  );
}

function Warnings() {
  return (
    <>
      <PlaceBanner tone="fault" />
      <AlertsBanner />
    </>
  );
}
