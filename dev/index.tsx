import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { followLink, openPageWorld } from './page';
import { HeadsUp } from './panel/HeadsUp';
import { OtherApp } from './panel/OtherApp';
import { Panel } from './panel/Panel';
import { createPreviewServices } from './previewServices';
import './preview.css';

const world = openPageWorld();
const services = createPreviewServices(world);

// The Chromium tests turn the knobs and read the stand-ins through this.
Object.assign(window, { preview: { world, services, followLink } });

// The page's body is the phone's frame, so that sheets stay inside it. The panel stands beside it.
const aside = document.documentElement.appendChild(document.createElement('aside'));
createRoot(aside).render(
  <>
    <Panel world={world} services={services} />
    <HeadsUp services={services} />
    <OtherApp services={services} />
  </>,
);

registerRootComponent(() => <App services={services} />);
