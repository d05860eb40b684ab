// uuid needs this polyfill, so it is imported first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { API_URL } from './src/config/buildConfig';
import { createApiClient } from './src/services/api/client';
import { createNativeServices } from './src/services/platform';
import { systemClock } from './src/shared/utils/clock';

const services = createNativeServices();
const apiClient = createApiClient(API_URL);

function PhoneApp() {
  return <App services={services} apiClient={apiClient} clock={systemClock} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
