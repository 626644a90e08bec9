import * as fc from 'fast-check';

import { CONTROL_MODES } from '../support/phone';

import { actionArbitrary, limitsArbitrary, runAction } from './actions';
import { checkInvariants, INVARIANTS } from './invariants';
import { createModel } from './model';

const phoneArbitrary = fc.record({
  mode: fc.constantFrom(...CONTROL_MODES),
  limits: limitsArbitrary,
  freezesCachedProcess: fc.boolean(),
  binderDelayMs: fc.constantFrom(0, 3000),
});

/** Drives the real runtime through a random sequence of actions and faults, and fails on a breach of `invariants`. */
export function createFaultProperty(invariants = INVARIANTS) {
  const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 40, size: 'max' });
  return fc.asyncProperty(phoneArbitrary, actionsArbitrary, async (phoneOptions, actions) => {
    const model = createModel(phoneOptions);
    await model.phone.openApp();
    for (const action of actions) await runAction(model, action);
    await checkInvariants(model);
    const violation = model.violations.find(([invariant]) => invariants.includes(invariant));
    if (violation) throw new Error(`${violation[0]} invariant: ${violation[1]}`);
  });
}
