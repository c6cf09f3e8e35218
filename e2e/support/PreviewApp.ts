import { randomBytes, randomUUID } from 'node:crypto';
import path from 'node:path';
import type { SeedRequest } from '@dev/preview/protocol';
import { requestJson } from '@dev/preview/requestJson';
import { CURRENT_PHONE_KEY, getSwitchesKey, type Switches } from '@dev/preview/switches';
import { getAppPath } from '@dev/preview/urls';
import { connectAdmin, createTestLogin } from '@dev/stack/connectAdmin';
import { readStackLayout } from '@dev/stack/stackLayout';
import type { InboxMessage } from '@dev/stack/startInbox';
import type { Post } from '@domain/post';
import { getUserReferences } from '@functions/references';
import { expect, type Page } from '@playwright/test';
import { type MomentPlan, writeMoments } from './writeMoments';

/** Gives a carousel with alternatives, and a story. */
const DEFAULT_MOMENTS: MomentPlan[] = [{ photoCount: 6 }, { photoCount: 1, startHour: 18 }];

/** A page without the app, for writing to `localStorage` before it starts. */
const BLANK_PATH = '/blank';

/** Drives the app in `page` on a phone, a camera roll and an account that no other test uses. */
export class PreviewApp {
  readonly layout = readStackLayout(process.env);
  readonly email = `${randomUUID().slice(0, 8)}@dayroll.test`;
  readonly deviceHash = randomBytes(32).toString('hex');
  private readonly ownRoll = `test-${randomUUID()}`;
  readonly rollDirectory = path.join(this.layout.rollsDirectory, this.ownRoll);

  constructor(private readonly page: Page) {}

  /** Returns the local ids of each moment. A running app sees them at its next scan. */
  addMoments(plans: MomentPlan[]): Promise<string[][]> {
    return writeMoments(this.rollDirectory, plans);
  }

  /** Starts the app signed out. */
  async open(switches: Partial<Switches> = {}, customToken?: string): Promise<void> {
    // Metro's sockets would reload the page whenever a source file changes.
    await this.page.routeWebSocket(/\/(hot|message)(\?|$)/, () => {});
    await this.page.goto(this.layout.previewUrl + BLANK_PATH);
    await this.setSwitches({ roll: this.ownRoll, ...switches });
    await this.page.goto(this.layout.previewUrl + getAppPath(customToken));
  }

  /** Starts the app signed in, with photo access and no notification prompt unless `switches` says otherwise. */
  async signIn(switches: Partial<Switches> = {}): Promise<void> {
    const { customToken } = await createTestLogin(this.layout, this.email);
    await this.open(
      { permission: 'granted', notificationPermission: 'denied', ...switches },
      customToken
    );
    const { user } = await this.getReferences();
    await expect.poll(async () => (await user.get()).exists).toBe(true);
  }

  /** Uploads and curates `plans`, or the roll that `switches` names, then starts the app signed in. */
  async signInWithPosts(
    plans = DEFAULT_MOMENTS,
    switches: Partial<Switches> = {}
  ): Promise<Post[]> {
    if (!switches.roll) await this.addMoments(plans);
    const request: SeedRequest = {
      email: this.email,
      deviceHash: this.deviceHash,
      roll: switches.roll ?? this.ownRoll,
    };
    await requestJson(`${this.layout.previewUrl}/api/seeded-account`, request);
    await this.signIn(switches);
    return this.readPosts();
  }

  /** Takes effect at once, and survives `page.reload()`, which is an app restart. */
  async setSwitches(changes: Partial<Switches>): Promise<void> {
    await this.page.evaluate(
      ({ phoneKey, deviceHash, key, changes }) => {
        const switches = { ...JSON.parse(localStorage.getItem(key) ?? '{}'), ...changes };
        localStorage.setItem(phoneKey, deviceHash);
        localStorage.setItem(key, JSON.stringify(switches));
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      {
        phoneKey: CURRENT_PHONE_KEY,
        deviceHash: this.deviceHash,
        key: getSwitchesKey(this.deviceHash),
        changes,
      }
    );
  }

  /** Signs in on the Welcome screen with the e-mailed code. */
  async signInByEmail(email = this.email): Promise<void> {
    await this.page.getByLabel('E-mail address').fill(email);
    await this.page.getByRole('button', { name: 'Send me a code' }).click();
    const codeField = this.page.getByLabel('Sign-in code');
    await codeField.waitFor();
    await codeField.fill(await this.readCode(email));
  }

  /** Waits for a sign-in code sent to `email`, and returns the newest. */
  async readCode(email = this.email): Promise<string> {
    const findCode = async () => {
      const messages = await requestJson<InboxMessage[]>(`${this.layout.previewUrl}/api/inbox`);
      return messages.find(({ to }) => to === email)?.code ?? '';
    };
    await expect.poll(findCode).not.toBe('');
    return findCode();
  }

  /** Returns Admin SDK references to the documents of the account of `email`. */
  async getReferences(email = this.email) {
    const { auth, db } = connectAdmin(this.layout);
    return getUserReferences(db, (await auth.getUserByEmail(email)).uid);
  }

  async readPosts(): Promise<Post[]> {
    const { posts } = await this.getReferences();
    return (await posts.get()).docs.map((document) => document.data());
  }
}
