import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { emulateFontScale } from './emulateFontScale';
import { createPreviewServices } from './services/createPreviewServices';

emulateFontScale();

void createPreviewServices(new URLSearchParams(location.search)).then((services) => {
  registerRootComponent(() => <App services={services} />);
});
