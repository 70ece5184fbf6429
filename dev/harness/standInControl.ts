import axios from 'axios';
import type { Faults } from '../faults';
import type { RecordedCall } from '../server/faultyModel';

/** Steers a dev server's stand-in model from outside. */
export function standInControl(apiUrl: string) {
  const devServer = axios.create({ baseURL: `${apiUrl}/dev`, proxy: false });
  return {
    setFaults: (faults: Partial<Faults>) => devServer.put('/faults', faults),
    reset: () => devServer.delete('/faults'),
    calls: async () => (await devServer.get<RecordedCall[]>('/calls')).data,
  };
}
