import type { Route } from '@playwright/test';

import type { AccountKey } from '../../dev/accounts';
import { test } from './fixtures';
import type { Phone } from './Phone';
import { recordAccessibilityViolations, saveScreenshot } from './screenshot';

type Step = (phone: Phone) => Promise<unknown>;

interface ScreenDefinition<Body> {
  /** Omit for a signed-out screen. */
  account?: AccountKey;
  /** Goes from the first screen to this one. */
  open?: Step;
  /** Matches the path of the screen's main GET request. Adds loading, error, forbidden, offline. */
  endpoint?: RegExp;
  /** The method of that request, if it is not GET. */
  method?: 'POST';
  /** Turns the endpoint's real response into one without data. Adds the empty state. */
  toEmpty?: (body: Body) => Body;
  /** Further states; each step runs on the ready screen. */
  states?: Record<string, Step>;
}

interface Scenario {
  intercept?: (route: Route) => Promise<void>;
  step?: Step;
}

const LANGUAGES = ['ar', 'en'] as const;

function createErrorScenario(status: number, code: string): Scenario {
  return {
    intercept: (route) => route.fulfill({ status, json: { code, message: code, details: {} } }),
  };
}

function createScenarios<Body>({ endpoint, toEmpty, states = {} }: ScreenDefinition<Body>) {
  const scenarios: Record<string, Scenario> = { ready: {} };
  if (endpoint) {
    scenarios.loading = { intercept: async () => {} };
    scenarios.error = createErrorScenario(500, 'internal_error');
    scenarios.forbidden = createErrorScenario(403, 'forbidden');
    scenarios.offline = { step: (phone) => phone.setOffline(true) };
  }
  if (toEmpty) {
    scenarios.empty = {
      async intercept(route) {
        const response = await route.fetch();
        await route.fulfill({ response, json: toEmpty(await response.json()) });
      },
    };
  }
  for (const [state, step] of Object.entries(states)) scenarios[state] = { step };
  return scenarios;
}

/** Declares `screenshots/<name>.<state>.<language>.png` for each state of one screen. */
export function defineScreen<Body>(name: string, definition: ScreenDefinition<Body>): void {
  const { account, open, endpoint, method = 'GET' } = definition;

  for (const [state, { intercept, step }] of Object.entries(createScenarios(definition))) {
    for (const language of LANGUAGES) {
      test(`${name}.${state}.${language}`, async ({ phone, backend }) => {
        const isIntercepted = (url: URL) =>
          Boolean(intercept && url.origin === backend.url && endpoint?.test(url.pathname));
        const waitForIdle = () =>
          phone.waitForIdle(
            (request) => state === 'loading' && isIntercepted(new URL(request.url())),
          );
        if (intercept) {
          await phone.page.route(isIntercepted, (route, request) =>
            request.method() === method ? intercept(route) : route.fallback(),
          );
        }

        await phone.launch(account, language);
        await open?.(phone);
        await waitForIdle();
        if (step) await step(phone).then(waitForIdle);
        await saveScreenshot(phone.page, `${name}.${state}.${language}.png`);
        await phone.page.unrouteAll({ behavior: 'ignoreErrors' });

        // Both languages render the same elements, so one accessibility pass covers them.
        if (language === 'ar') await recordAccessibilityViolations(phone.page, `${name}.${state}`);
      });
    }
  }
}
