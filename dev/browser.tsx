import { AppRegistry } from 'react-native';

import appConfig from '../app.json';
import { registerApp } from '../src/registerApp';

import { createBrowserServices } from './preview/browserServices';
import { createDevControls } from './preview/controls/devControls';
import { renderDevPanel } from './preview/DevPanel';
import { loadFonts } from './preview/fonts';
import { installPreviewDriver } from './preview/previewDriver';

async function startPreview(): Promise<void> {
  const [services] = await Promise.all([createBrowserServices(), loadFonts()]);
  const controls = createDevControls(services);
  await installPreviewDriver(services, controls);
  renderDevPanel(controls);
  // The start-up benchmark measures from here, which excludes the loading of the stand-ins.
  dispatchEvent(new Event('appmount'));
  registerApp(services);
  AppRegistry.runApplication(appConfig.name, { rootTag: document.getElementById('root') });
}

void startPreview();
