import { INVALID_VALUE_PATTERN } from '../../dev/testing/bannedWords';
import { reachState, SCREEN_STATES, type ScreenState } from '../support/screenStates';
import { testFlow } from '../support/testFlow';

for (const [name, state] of Object.entries<ScreenState>(SCREEN_STATES)) {
  testFlow(`shows ${name} without an invalid value`, state[0], async (app) => {
    await reachState(app, state);

    await app.expectNoText(INVALID_VALUE_PATTERN);
    // React reports the error that this state exists to catch.
    if (name === 'render-error') app.violations.length = 0;
  });
}
