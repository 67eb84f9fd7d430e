import { useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import type { DevControl } from './controls/devControl';

function ControlRow({ label, options }: DevControl): ReactElement {
  const [lastOption, setLastOption] = useState<string>();
  return (
    <fieldset>
      <legend>{label}</legend>
      {Object.entries(options).map(([option, selectOption]) => (
        <button
          key={option}
          aria-pressed={option === lastOption}
          onClick={() => {
            setLastOption(option);
            selectOption();
          }}
        >
          {option}
        </button>
      ))}
    </fieldset>
  );
}

/** Renders `controls` into preview.html, which embeds the app in an iframe. */
export function renderDevPanel(controls: DevControl[]): void {
  const panel = window.parent.document.getElementById('dev-controls');
  if (panel) {
    const container = panel.ownerDocument.createElement('div');
    panel.replaceChildren(container);
    createRoot(container).render(
      controls.map(control => <ControlRow key={control.label} {...control} />),
    );
  }
}
