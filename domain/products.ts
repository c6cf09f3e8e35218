import { z } from 'zod';

export const SUBSCRIPTION_PRODUCT_ID = 'dayroll_live_monthly';

export const PACK_IDS = [
  'dayroll_credits_500',
  'dayroll_credits_2000',
  'dayroll_credits_5000',
] as const;
export type PackId = (typeof PACK_IDS)[number];

export const PACK_CREDITS: Record<PackId, number> = {
  dayroll_credits_500: 500,
  dayroll_credits_2000: 2000,
  dayroll_credits_5000: 5000,
};

export const productIdSchema = z.enum([...PACK_IDS, SUBSCRIPTION_PRODUCT_ID]);
export type ProductId = z.infer<typeof productIdSchema>;

export const storeSchema = z.enum(['app-store', 'play-store']);
export type Store = z.infer<typeof storeSchema>;

export const receiptSchema = z.object({
  store: storeSchema,
  productId: productIdSchema,
  /** StoreKit's signed transaction, or Play's purchase token. */
  token: z.string().min(1).max(20_000),
});
export type Receipt = z.infer<typeof receiptSchema>;
