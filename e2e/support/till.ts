import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { PASSWORD } from '@phone-retail/server/testing';

/** One person's browser, driven in the words of the counter. */
export class Till {
  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  // Screens lower in the stack stay in the page, hidden.
  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  field(label: string) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea'))
      .filter({ visible: true });
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).filter({ visible: true });
  }

  figure(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async tap(name: string | RegExp) {
    if (process.env.PICTURES)
      await this.button(name)
        .last()
        .waitFor()
        .then(() => this.picture());
    await this.button(name).last().click();
  }

  /** With PICTURES=folder, each tap first saves what the person sees, for looking over. */
  async picture() {
    await this.page.waitForTimeout(400);
    const { project, line } = test.info();
    await this.page.screenshot({
      path: `${process.env.PICTURES}/${project.name}-${line}-${Date.now()}.png`,
    });
  }

  sees(text: string | RegExp, timeout?: number) {
    return expect(this.text(text).first()).toBeVisible({ timeout });
  }

  async fill(fields: Record<string, string>) {
    for (const [label, value] of Object.entries(fields)) await this.field(label).fill(value);
  }

  async open(path: string) {
    await this.page.goto(this.url + path);
    await expect(
      this.page.getByRole('heading', { level: 1 }).filter({ visible: true }),
    ).toBeVisible();
  }

  /** By the navigation, with no reload. */
  goTo(name: string) {
    return this.page.getByRole('navigation').getByText(name, { exact: true }).click();
  }

  async signIn(companyCode: string, login: string, password = PASSWORD) {
    await this.fill({ 公司代码: companyCode, 手机号或工号: login, 密码: password });
    await this.tap('登录');
  }

  synced() {
    return expect(this.button('在线')).toBeVisible();
  }

  /** As a scanner gun types: a key every 8 ms, then its suffix. */
  async scan(code: string, { suffix = 'Enter', underInputMethod = false } = {}) {
    const session = await this.page.context().newCDPSession(this.page);
    const start = Date.now();
    const keys = [...code].map((key) => ({
      key,
      code: /\d/.test(key) ? `Digit${key}` : `Key${key}`,
      text: key,
    }));
    const events = [
      ...keys.map((key) =>
        underInputMethod ? { key: 'Process', code: key.code, windowsVirtualKeyCode: 229 } : key,
      ),
      { key: suffix, code: suffix, text: suffix === 'Enter' ? '\r' : undefined },
    ].flatMap((key, index) => [
      { ...key, type: 'keyDown', timestamp: (start + index * 8) / 1000 },
      { ...key, type: 'keyUp', text: undefined, timestamp: (start + index * 8 + 3) / 1000 },
    ]);
    await Promise.all(events.map((event) => session.send('Input.dispatchKeyEvent', event)));
    await session.detach();
    // Nobody brings the next box to the gun sooner than this.
    await this.page.waitForTimeout(250);
  }

  async charge() {
    await this.tap('收款');
    await this.sees('应收');
  }

  async sellForCash(code: string, amount: string) {
    await this.scan(code);
    await this.charge();
    await this.tap(amount);
    await this.sees('收款成功');
  }

  async discount(productName: string, percent: string) {
    await this.page.getByRole('button', { name: new RegExp(`^${productName} \\d{15}`) }).click();
    await this.fill({ 优惠比例: percent });
    await this.tap('确定');
  }

  async goOffline() {
    await this.page.context().setOffline(true);
    await expect(this.button(/^离线/)).toBeVisible();
  }

  async goOnline() {
    await this.page.context().setOffline(false);
  }

  /** What is on screen fits the width, and axe finds nothing serious in it. */
  async passesAxe() {
    const where = this.page.url();
    const { violations } = await new AxeBuilder({ page: this.page }).analyze();
    const serious = violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    );
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        where,
      )
      .toEqual([]);
    expect
      .soft(await this.page.evaluate(() => document.body.scrollWidth <= innerWidth), where)
      .toBe(true);
  }

  /** Waits until the service worker holds the app. */
  async installed() {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  }
}
