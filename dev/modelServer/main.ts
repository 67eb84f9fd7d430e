import { MODEL_SERVER_PORT, MODEL_SERVER_URL } from '../emulatorSettings';

import { createModelServer } from './modelServer';

createModelServer().listen(MODEL_SERVER_PORT, '127.0.0.1', () => {
  console.log(`Stand-in model at ${MODEL_SERVER_URL}: scripted responses, no recognition`);
});
