import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createPreviewServices } from './services/createPreviewServices';

void createPreviewServices(new URLSearchParams(location.search)).then((services) => {
  registerRootComponent(() => <App services={services} />);
});
