import { MODEL_SERVER_URL } from '../../emulatorSettings';
import { SCENARIO_PATH, SCENARIOS } from '../../modelServer/scenarios';

import type { DevControl } from './devControl';

function selectScenario(name: string): Promise<Response> {
  return fetch(MODEL_SERVER_URL + SCENARIO_PATH, { method: 'POST', body: name });
}

export function createModelControls(): DevControl[] {
  const options = [...SCENARIOS.keys()].map(name => [name, () => selectScenario(name)] as const);
  return [
    {
      label: 'Stand-in model (scripted; recognises nothing)',
      options: Object.fromEntries(options),
    },
  ];
}
