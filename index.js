import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { createStore } from './src/redux/store.js';
import { preparePush } from './src/shared/device/push';

preparePush();

const store = createStore();

registerRootComponent(function Root() {
  return <App store={store} />;
});
