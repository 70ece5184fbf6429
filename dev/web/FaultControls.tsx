import axios from 'axios';
import { useEffect, useState } from 'react';
import { switchNetworkOff } from '../browser/network';
import type { Faults } from '../faults';

const devServer = axios.create({ baseURL: '/api/dev' });

const SWITCHES = [
  {
    label: 'Cut the stream after 2 stops',
    fault: 'cutAfterStops',
    on: 2,
    off: null,
  },
  { label: 'Refuse requests', fault: 'refuse', on: true, off: false },
  { label: 'Reply slowly', fault: 'slow', on: true, off: false },
  {
    label: 'Reply with malformed output',
    fault: 'malformed',
    on: true,
    off: false,
  },
  { label: 'Offline', fault: 'offline', on: true, off: false },
] as const;

export function FaultControls() {
  const [model, setModel] = useState('');
  const [faults, setFaults] = useState<Partial<Faults>>({});

  useEffect(() => {
    void devServer.get('/info').then(({ data }) => setModel(data.model));
    void devServer.get('/faults').then(({ data }) => setFaults(data));
  }, []);

  useEffect(() => switchNetworkOff(faults.offline ?? false), [faults.offline]);

  function change(changes: Partial<Faults>) {
    setFaults({ ...faults, ...changes });
    void devServer.put('/faults', changes);
  }

  return (
    <>
      <h2>Model</h2>
      <p>
        {model === 'stand-in'
          ? 'A stand-in answers with sample text. Set MODEL_BASE_URL and MODEL_NAME to use a real model.'
          : model}
      </p>
      <h2>Faults</h2>
      {SWITCHES.map(({ label, fault, on, off }) => (
        <label key={fault}>
          <input
            type="checkbox"
            checked={Boolean(faults[fault])}
            onChange={({ target }) =>
              change({ [fault]: target.checked ? on : off })
            }
          />
          {label}
        </label>
      ))}
    </>
  );
}
