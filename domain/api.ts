import { z } from 'zod';
import { assetMetadataSchema } from './asset';
import { coordinatesSchema } from './coordinates';
import { identifierSchema, sha256Schema } from './identifier';
import { chapterSchema, type Job } from './job';
import { MAX_NOTE_LENGTH, REGISTRATION_PAGE_SIZE } from './limits';
import type { Post } from './post';
import { postChangeSchema } from './postChange';
import { receiptSchema } from './products';
import { ruleInputSchema } from './rule';

export const SIGN_IN_CODE_LENGTH = 6;
export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(254));

const noInput = z.object({});

/** Methods of the `publicApi` function, which needs no session. */
export const publicInputSchemas = {
  requestCode: z.object({ email: emailSchema }),
  verifyCode: z.object({
    email: emailSchema,
    code: z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
  }),
};

/** Methods of the `userApi` function, which takes the user id from the session token. */
export const userInputSchemas = {
  /** Creates the user document and the device grant if they are missing. */
  openAccount: z.object({ deviceHash: sha256Schema }),
  /** Adds one page of assets to a job that has not started. */
  registerAssets: z.object({
    jobId: identifierSchema,
    pageIndex: z.int().nonnegative(),
    assets: z.array(assetMetadataSchema).min(1).max(REGISTRATION_PAGE_SIZE),
  }),
  startCuration: z.object({
    jobId: identifierSchema,
    chapter: chapterSchema.nullable(),
    /** The price that the user saw. A higher price is refused. */
    maxCreditCost: z.int().nonnegative(),
    /** True when the subscription started the job without a tap. */
    isAutomatic: z.boolean(),
    /** The location of one of the job's assets that was taken at home; captions omit its name. */
    homeLocation: coordinatesSchema.nullish(),
  }),
  cancelJob: z.object({ jobId: identifierSchema }),
  /** Records that the phone gave up on an asset, or (`pending`) that it is trying again. */
  setUploadState: z.object({
    assetId: identifierSchema,
    uploadState: z.enum(['pending', 'failed', 'skipped']),
  }),
  changePost: z.object({
    changeId: identifierSchema,
    postId: identifierSchema,
    change: postChangeSchema,
  }),
  refinePost: z.object({
    changeId: identifierSchema,
    postId: identifierSchema,
    slideId: identifierSchema,
    note: z.string().trim().min(1).max(MAX_NOTE_LENGTH),
  }),
  saveRule: ruleInputSchema,
  deleteRule: z.object({ id: identifierSchema }),
  redeemReceipt: receiptSchema,
  resetLearning: noInput,
  deleteMedia: noInput,
  deleteAccount: noInput,
};

export interface ApiOutputs {
  requestCode: { resendAfterSec: number };
  verifyCode: { customToken: string };
  openAccount: { isModelConfigured: boolean };
  registerAssets: null;
  startCuration: Job;
  cancelJob: null;
  setUploadState: null;
  /** The post as stored after the change. */
  changePost: Post;
  /** `summary` tells the user what changed. */
  refinePost: { post: Post; summary: string };
  saveRule: null;
  deleteRule: null;
  redeemReceipt: null;
  resetLearning: null;
  deleteMedia: null;
  deleteAccount: null;
}

export type PublicMethod = keyof typeof publicInputSchemas;
export type UserMethod = keyof typeof userInputSchemas;
export type ApiMethod = PublicMethod | UserMethod;
export type ApiInput<Method extends ApiMethod> = z.infer<
  (typeof publicInputSchemas & typeof userInputSchemas)[Method]
>;
