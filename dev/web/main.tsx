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
  rootAt('controls').render(
    <>
      <FaultControls />
      <SampleControls app={app} />
    </>,
  );
}

function onReady(app: Runtime) {
  exposeHandle(app);
  // At phone width the page is the app alone, and makes no request of its own.
  const besidePhone = matchMedia('(min-width: 760px)');
  if (besidePhone.matches) showControls(app);
  else
    besidePhone.addEventListener('change', () => showControls(app), {
      once: true,
    });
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
  phone.render(<App services={browserServices} onReady={onReady} />);
  return new Promise(() => {});
});
