import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { PreviewServices } from '../previewServices';
import type { World } from '../world';
import { AlertsSection } from './AlertsSection';
import { ClockSection } from './ClockSection';
import { Choice, Slider, Toggle } from './controls';
import { CountdownSection } from './CountdownSection';
import { GuestSection } from './GuestSection';
import { PlaceSection } from './PlaceSection';

/** The same width as in preview.css. Below it the app fills the window. */
const PANEL_FROM_WIDTH = 820;
const ANSWERS = ['granted', 'denied', 'blocked'];
const PERMISSIONS = ['unasked', ...ANSWERS];

type PanelProps = { world: World; services: PreviewServices };

export function Panel({ world, services }: PanelProps) {
  const handovers = useStore(services.links.handovers);
  if (useWindowDimensions().width < PANEL_FROM_WIDTH) return null;

  return (
    <>
      <GuestSection />
      <PlaceSection world={world} />
      <ClockSection world={world} clock={services.clock} />
      <AlertsSection world={world} services={services} />
      <CountdownSection clock={services.clock} countdown={services.countdown} />
      <details open>
        <summary>Phone</summary>
        <Toggle world={world} label="Online" knob="online" />
        <Toggle world={world} label="App in the foreground" knob="active" />
        <Toggle world={world} label="Other apps take links" knob="linksOpen" />
        <Toggle world={world} label="Someone is speaking" knob="speaking" />
        <Slider world={world} label="Text size" knob="textScale" min={1} max={2} step={0.1} />
      </details>
      <details>
        <summary>Permissions</summary>
        <Choice world={world} label="Location" knob="location" options={PERMISSIONS} />
        <Choice world={world} label="Notifications" knob="notifications" options={PERMISSIONS} />
        <Choice world={world} label="Microphone" knob="microphone" options={PERMISSIONS} />
        <Choice world={world} label="Next answer" knob="answer" options={ANSWERS} />
        <Toggle world={world} label="Exact alarms" knob="exactAlarms" away />
        <Toggle world={world} label="Live activities" knob="liveActivities" away />
      </details>
      <details>
        <summary>Compass</summary>
        <Toggle world={world} label="Has a sensor" knob="compass" away />
        <Slider world={world} label="Heading" knob="heading" max={359} />
        <Slider world={world} label="Tilt" knob="tilt" max={90} />
        <Slider world={world} label="Metal, µT" knob="interference" max={80} />
      </details>
      <details>
        <summary>Handed to other apps ({handovers.length})</summary>
        <ol>
          {handovers.map(({ to, text }, index) => (
            <li key={index}>{`${to}: ${text}`}</li>
          ))}
        </ol>
      </details>
    </>
  );
}
