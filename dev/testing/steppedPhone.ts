import { setImmediate as afterPromises } from 'node:timers/promises';
import type { ModelApi, RoutePart } from '../../src/api/modelApi';
import { Failure, type FailureReason } from '../../src/domain/failure';
import type { TestServices } from './services';

const WRITES = {
  sql: ['write', 'destroy'],
  files: ['write', 'append', 'move', 'remove', 'clear'],
  keyValues: ['setItem', 'removeItem'],
};

type Store = keyof typeof WRITES;
type Method = (...args: never[]) => Promise<unknown>;

interface Step {
  /** Steps that share a lane keep their order. */
  lane: unknown;
  take(): Promise<void>;
}

function wrapMethods<Service extends object>(
  service: Service,
  wrap: (method: Method, name: string) => Method,
): Service {
  return Object.fromEntries(
    Object.entries(service).map(([name, member]) => [
      name,
      typeof member === 'function' ? wrap(member, name) : member,
    ]),
  ) as Service;
}

/**
 * A phone on which each read, write and reply waits until the test takes it as a step,
 * so the test decides how actions overlap, which write fails and where the app is killed.
 */
export function createSteppedPhone(hardware: TestServices) {
  let waiting: Step[] = [];
  let failing = { after: 0, count: 0 };
  let failedWrites = 0;
  let lineFailure: FailureReason | null = null;

  async function failIfDue(store: Store, name: string, args: unknown[]) {
    if (!WRITES[store].includes(name) || failing.after-- > 0) return;
    if (failing.count-- <= 0) return;
    failedWrites += 1;
    if (store === 'files' && (name === 'write' || name === 'append')) {
      const [path, content] = args as [string, Uint8Array];
      await hardware.files[name](path, content.slice(0, 1));
    }
    throw new Failure('storageFull');
  }

  /** The services of a new process. Those of the one before never answer again. */
  function startProcess(): TestServices {
    const own: Step[] = (waiting = []);
    failedWrites = 0;

    const asStep = <T>(lane: unknown, work: () => Promise<T>) =>
      new Promise<T>((resolve, reject) => {
        own.push({ lane, take: () => work().then(resolve, reject) });
      });

    const stepped = <Name extends Store>(store: Name) =>
      wrapMethods(
        hardware[store],
        (method, name) =>
          (...args) =>
            asStep(store, async () => {
              await failIfDue(store, name, args);
              return method(...args);
            }),
      );

    const arrival = (signal: AbortSignal) =>
      new Promise<void>((resolve, reject) => {
        const hangUp = () => reject(new Failure('offline'));
        if (signal.aborted) return hangUp();
        signal.addEventListener('abort', hangUp);
        asStep(signal, async () => {
          signal.removeEventListener('abort', hangUp);
          const reason = lineFailure;
          lineFailure = null;
          if (reason) throw new Failure(reason);
        }).then(resolve, reject);
      });

    const api = wrapMethods(hardware.api, method => async (...args) => {
      const reply = await method(...args);
      await arrival(args[args.length - 1]!);
      return reply;
    });
    const streamRoute: ModelApi['streamRoute'] = async (
      request,
      onPart,
      signal,
    ) => {
      const parts: RoutePart[] = [];
      // As a careless server would, it repeats the last stop that each day holds.
      const held = request.held?.map(day => ({
        ...day,
        stopOrders: day.stopOrders.slice(0, -1),
      }));
      await hardware.api.streamRoute(
        { ...request, held },
        part => parts.push(part),
        signal,
      );
      for (const part of parts) {
        await arrival(signal);
        onPart(part);
      }
      await arrival(signal);
    };

    return {
      ...hardware,
      sql: stepped('sql'),
      files: stepped('files'),
      keyValues: stepped('keyValues'),
      api: { ...api, streamRoute },
    };
  }

  return {
    startProcess,

    /** Takes the next step of the lane that `choice` picks. False when none is waiting. */
    async step(choice: number): Promise<boolean> {
      if (waiting.length === 0) await afterPromises();
      const lane = waiting[choice % waiting.length]?.lane;
      const first = waiting.findIndex(step => step.lane === lane);
      if (first < 0) return false;
      await waiting.splice(first, 1)[0]?.take();
      await afterPromises();
      return true;
    },

    /** After that many more writes to any store, the next `count` fail. */
    failWrites: (after: number, count: number) =>
      void (failing = { after, count }),
    hasFailedAWrite: () => failedWrites > 0,
    failNextArrival: (reason: FailureReason | null) =>
      void (lineFailure = reason),
  };
}
