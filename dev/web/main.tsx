import { createRoot } from 'react-dom/client';
import type { Runtime } from '../../src/actions/runtime';
import { App } from '../../src/App';
import { browserServices } from '../browser';
import { FaultControls } from './FaultControls';
import { exposeHandle } from './handle';
import { SampleControls } from './SampleControls';
import { scaleText } from './scaleText';

const rootAt = (id: string) =>
  createRoot(document.getElementById(id) as HTMLElement);
const phone = rootAt('app');

function showControls(app: Runtime) {
  exposeHandle(app);
  rootAt('controls').render(
    <>
      <FaultControls />
      <SampleControls app={app} />
    </>,
  );
}

const secondTabNotice = setTimeout(
  () =>
    phone.render(
      <p className="tab-notice">
        Temavia is open in another tab. Close that one to go on here.
      </p>,
    ),
  1000,
);

// The browser's SQLite files take one tab at a time, so this lock is held until the tab closes.
void navigator.locks.request('temavia', () => {
  clearTimeout(secondTabNotice);
  scaleText(Number(new URLSearchParams(location.search).get('textScale') ?? 1));
  phone.render(<App services={browserServices} onReady={showControls} />);
  return new Promise(() => {});
});
