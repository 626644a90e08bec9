import type { HeadlessEvent } from '@/domain/system-event';
import type { NotificationContent } from '@/modules/hotspot-service/types';
import type { Services } from '@/services/create-services';
import { createStores, reportProblem, type Stores } from '@/store/create-stores';

import type { Context } from './context';
import { createCommands, type Commands } from './create-commands';
import { createControllers } from './create-controllers';
import { createEventQueue } from './event-queue';
import { createReconciler } from './reconciler';
import { createHeadlessDispatcher, subscribeToSystemEvents } from './system-events';

export type Runtime = {
  services: Services;
  stores: Stores;
  commands: Commands;
  /** Resolves when the queue has drained, and never rejects: React Native would not report the task as finished. */
  handleHeadlessEvent(event: HeadlessEvent): Promise<void>;
};

/** Creates the stores and controllers of one process, and starts its first reconciliation. */
export function createRuntime(services: Services): Runtime {
  const stores = createStores(services.storage);
  const queue = createEventQueue();
  const context: Context = {
    services,
    stores,
    getNow: () => ({ time: services.clock.getTime(), elapsedMs: services.clock.getElapsedMs() }),
    logError: (source, error) => controllers.diagnostics.logError(source, error),
    postNotice,
    dispatchEvent,
  };
  const controllers = createControllers(context);
  const reconciler = createReconciler(context, controllers);
  const dispatchHeadlessEvent = createHeadlessDispatcher(context, controllers, reconciler);

  function dispatchEvent<Result>(
    eventName: string,
    handler: () => Result | Promise<Result>,
  ): Promise<Result | undefined> {
    return queue.enqueueTask(async () => {
      try {
        return await handler();
      } catch (error) {
        context.logError(eventName, error);
        reportProblem(stores, 'unexpectedError');
        return undefined;
      } finally {
        await reconciler.settleState();
      }
    });
  }

  function postNotice(notice: NotificationContent): Promise<boolean> {
    const result = services.notifications.postNotice(notice).then(
      () => true,
      (error) => {
        context.logError('postNotice', error);
        return false;
      },
    );
    queue.trackWork(result);
    return result;
  }

  async function handleHeadlessEvent(event: HeadlessEvent): Promise<void> {
    dispatchHeadlessEvent(event);
    await queue.waitUntilDrained();
  }

  void dispatchEvent('processStarted', async () => {
    await reconciler.reconcileState();
    await controllers.session.resumeRequest();
    await controllers.schedules.runDueSchedules();
  });
  subscribeToSystemEvents(context, controllers, reconciler);

  return {
    services,
    stores,
    commands: createCommands(context, controllers, reconciler),
    handleHeadlessEvent,
  };
}
