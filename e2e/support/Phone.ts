import { expect, type Locator, type Page, type Request } from '@playwright/test';

import { i18n, type Language } from '../../app/src/i18n';
import type { AccountKey } from '../../dev/accounts';
import type { Backend } from './Backend';

type Routes = ReactNavigation.RootParamList;
type NavigateArguments<Name extends keyof Routes> = undefined extends Routes[Name]
  ? [name: Name, params?: Routes[Name]]
  : [name: Name, params: Routes[Name]];

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const IDLE_DURATION_MS = 400;

/** The app in one browser context. */
export class Phone {
  /** Translates into the app's language, for finding controls by their labels. */
  t = i18n.getFixedT('ar');
  readonly pageErrors: Error[] = [];
  private readonly activeRequests = new Set<Request>();
  private lastActivityMs = 0;

  constructor(
    readonly page: Page,
    readonly backend: Backend,
    private readonly appUrl: string,
  ) {
    const finishRequest = (request: Request) => {
      this.activeRequests.delete(request);
      this.lastActivityMs = Date.now();
    };
    page.on('request', (request) => this.activeRequests.add(request));
    page.on('requestfinished', finishRequest);
    page.on('requestfailed', finishRequest);
    page.on('framenavigated', () => this.activeRequests.clear());
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  /** Opens the app, signed in as `accountKey` or signed out. Call once; `page.reload()` restarts. */
  async launch(accountKey?: AccountKey, language: Language = 'ar'): Promise<void> {
    this.t = i18n.getFixedT(language);
    const tokens = accountKey && (await this.backend.getTokens(accountKey));
    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await this.page.addInitScript(
      (options) => {
        window.automation = { apiUrl: options.apiUrl };
        if (window !== window.top || localStorage.getItem('preferences')) return;
        localStorage.setItem(
          'preferences',
          JSON.stringify({ state: { language: options.language } }),
        );
        if (!options.tokens) return;
        localStorage.setItem(
          'secure:session',
          JSON.stringify({ id: 'e2e', tokens: options.tokens }),
        );
      },
      { apiUrl: this.backend.url, language, tokens },
    );
    await this.page.goto(this.appUrl);
    await this.page.waitForFunction(() => window.automation?.navigationRef?.isReady());
  }

  async navigate<Name extends keyof Routes>(...[name, params]: NavigateArguments<Name>) {
    await this.page.evaluate(
      (payload) => window.automation?.navigationRef?.dispatch({ type: 'NAVIGATE', payload }),
      { name, params } as { name: string; params?: object },
    );
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Matches visible elements only: screens lower in the stack stay in the document. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.page.context().setOffline(isOffline);
  }

  /** Waits until no request has been active for a moment. */
  async waitForIdle(isIgnored: (request: Request) => boolean = () => false): Promise<void> {
    this.lastActivityMs = Date.now();
    const isIdle = () =>
      [...this.activeRequests].every(isIgnored) &&
      Date.now() - this.lastActivityMs > IDLE_DURATION_MS;
    await expect.poll(isIdle, { intervals: [50], message: 'requests are still active' }).toBe(true);
  }
}
