import type { Post } from '@domain/post';
import { type ObservablePrimitive, observablePrimitive, observe } from '@legendapp/state';
import { attemptAsync } from 'es-toolkit';
import uuid from 'react-native-uuid';
import { disposeOnAbort } from '@/utils/disposeOnAbort';
import { logFailure } from '@/utils/logFailure';
import type { Library } from '../library/createLibrary';
import type { SessionScope } from '../session/SessionScope';
import type { PostStore } from '../sync/createPostStore';
import { exportSlides } from './exportSlides';
import type { Delivery, PostingRequest, PostingState } from './PostingState';

const EXPORT_DIRECTORY = 'exports';
const DELIVERY_STORAGE_NAME = 'unconfirmedDelivery';

interface Posting {
  state$: ObservablePrimitive<PostingState>;
  /** Exports a post and delivers its files. Failures are reported in `state$`. */
  start(request: PostingRequest): Promise<void>;
  /** Delivers the files of a cancelled or unconfirmed delivery again, without a new export. */
  redeliver(destination: PostingRequest['destination']): Promise<void>;
  /** Answers "Did you post it?": the post moves to Archive or to Stash. */
  confirm(isPosted: boolean): Promise<void>;
  /** Cancels any export, removes its files and leaves the post unchanged. */
  dismiss(): Promise<void>;
}

interface PostingDependencies {
  posts: Pick<PostStore, 'getPost' | 'changeState'>;
  library: Pick<Library, 'getLocalId' | 'scanState$' | 'rescan'>;
}

export async function createPosting(
  { services, storage, signal }: SessionScope,
  { posts, library }: PostingDependencies
): Promise<Posting> {
  const { cameraRoll, files, mediaProcessor, sharing } = services;
  const state$ = observablePrimitive<PostingState>({ phase: 'idle' });
  let controller = new AbortController();
  disposeOnAbort(signal, () => controller.abort());

  // A storage or file error in these three must not prevent posting; a later launch cleans up.
  const saveDelivery = (delivery: Delivery) =>
    storage.write(DELIVERY_STORAGE_NAME, delivery).catch(logFailure('Saving the delivery'));
  const removeDelivery = () =>
    storage.removeAll([DELIVERY_STORAGE_NAME]).catch(logFailure('Removing the delivery'));
  const removeFiles = (path: string) => files.remove(path).catch(logFailure('Removing exports'));

  /** Aborts the running operation and returns the signal of the next one. */
  function beginOperation(): AbortSignal {
    controller.abort();
    controller = new AbortController();
    return controller.signal;
  }

  async function start(request: PostingRequest): Promise<void> {
    const post = posts.getPost(request.postId);
    const { phase } = state$.peek();
    if (!post || post.locked || phase === 'exporting' || phase === 'delivering') return;
    const operationSignal = beginOperation();
    state$.set({ phase: 'exporting', request, completedCount: 0, totalCount: post.slides.length });
    // Until the first scan completes, an asset without a `localId` may still be on the phone.
    if (library.scanState$.peek() !== 'complete') await library.rescan();
    if (operationSignal.aborted) return;
    const sources = post.slides.flatMap((slide) => {
      const localId = library.getLocalId(slide.assetId);
      return localId && !request.skippedSlideIds?.includes(slide.id) ? [{ slide, localId }] : [];
    });
    // Unique, because a cancelled native operation can still write into its own directory.
    const outputDirectory = `${EXPORT_DIRECTORY}/${uuid.v4()}`;
    const result = await exportSlides({
      mediaProcessor,
      sources,
      aspect: post.aspect,
      outputDirectory,
      signal: operationSignal,
      onProgress: (completedCount) =>
        state$.set({ phase: 'exporting', request, completedCount, totalCount: sources.length }),
    });

    if (result.status === 'exported' && result.paths.length > 0) {
      const omittedCount = post.slides.length - result.paths.length;
      return deliver(post, { request, paths: result.paths, omittedCount }, operationSignal);
    }
    if (result.status === 'failed') {
      state$.set({ phase: 'failed', request, reason: result.reason, slideId: result.slideId });
    } else if (result.status === 'exported') {
      state$.set({ phase: 'failed', request, reason: 'no-slides' });
    }
    await removeFiles(outputDirectory);
  }

  async function deliver(post: Post, delivery: Delivery, operationSignal: AbortSignal) {
    state$.set({ ...delivery, phase: 'delivering' });
    // Saved first, because the system can kill the app while Instagram is in front of it.
    await saveDelivery(delivery);
    if (operationSignal.aborted) return;
    const [, outcome] = await attemptAsync(async () => {
      if (post.caption) sharing.copyText(post.caption);
      if (delivery.request.destination === 'share-sheet') return sharing.shareFiles(delivery.paths);
      await cameraRoll.saveFiles(delivery.paths);
      return 'saved';
    });
    if (operationSignal.aborted) return;
    if (outcome === 'shared' || outcome === 'saved') {
      state$.set({ ...delivery, phase: 'confirming' });
      return;
    }
    state$.set(
      outcome === 'cancelled'
        ? { ...delivery, phase: 'share-cancelled' }
        : { phase: 'failed', request: delivery.request, reason: 'delivery-failed' }
    );
    await removeDelivery();
  }

  async function redeliver(destination: PostingRequest['destination']): Promise<void> {
    const state = state$.peek();
    if (state.phase !== 'share-cancelled' && state.phase !== 'confirming') return;
    const post = posts.getPost(state.request.postId);
    if (!post) return;
    const { paths, omittedCount } = state;
    const request = { ...state.request, destination };
    await deliver(post, { request, paths, omittedCount }, beginOperation());
  }

  async function confirm(isPosted: boolean): Promise<void> {
    const state = state$.peek();
    if (state.phase !== 'confirming') return;
    const post = posts.getPost(state.request.postId);
    if (post && isPosted) posts.changeState(post.id, 'posted');
    else if (post?.state === 'ready') posts.changeState(post.id, 'stashed');
    await dismiss();
  }

  async function dismiss(): Promise<void> {
    controller.abort();
    state$.set({ phase: 'idle' });
    await Promise.all([removeDelivery(), removeFiles(EXPORT_DIRECTORY)]);
  }

  // The files outlive the share sheet, because on Android the receiving app reads them afterwards.
  const delivery = await storage.read<Delivery>(DELIVERY_STORAGE_NAME);
  if (delivery) state$.set({ ...delivery, phase: 'confirming' });
  else await removeFiles(EXPORT_DIRECTORY);

  const stopWatchingPost = observe(() => {
    const state = state$.get();
    if (state.phase !== 'idle' && !posts.getPost(state.request.postId)) void dismiss();
  });
  disposeOnAbort(signal, stopWatchingPost);

  return { state$, start, redeliver, confirm, dismiss };
}
