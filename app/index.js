import { registerRootComponent } from 'expo';
import { App } from './App';
import { createServices } from './src/services/createServices';
import { device } from './src/services/device';
import { defineBackgroundTask } from './src/services/device/backgroundTask';
import { runInBackground } from './src/services/lifecycle';

// One set for the whole process, so that the screens and the background task take turns on the same data.
const services = createServices(device);

// Here, because the system may start the app for the task alone, with no screen.
defineBackgroundTask(() => runInBackground(services));

registerRootComponent(() => <App services={services} />);
