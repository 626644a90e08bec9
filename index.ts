import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { createRuntime } from '@/controllers/create-runtime';
import { HEADLESS_TASK_KEY } from '@/modules/hotspot-service/types';
import { createServices } from '@/services/create-services';

const runtime = createRuntime(createServices());

function Root(): ReactElement {
  // Required on first render, so that a headless start evaluates no screen or UI library.
  const { AppRoot } = require('@/app/app-root') as typeof import('@/app/app-root');
  return createElement(AppRoot, { runtime });
}

AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => runtime.handleHeadlessEvent);
registerRootComponent(Root);
