import { useEffect, useEffectEvent, useState } from 'react';
import { useIsOnline } from './useConnectivity';
import { useMutation } from './useMutation';
import { useServices } from './useServices';

async function fetchImageUrls(callFunction, { requestId, taskId }) {
  if (taskId) return (await callFunction('getProofImageUrls', { taskId })).urls;

  const { idImageUrl, selfieUrl } = await callFunction('getKycImageUrls', { requestId });
  return [idImageUrl, selfieUrl];
}

/**
 * Fetches short-lived URLs on mount and on reconnection: the proofs of `{ taskId }`, or the ID
 * photo (index 0) and selfie (index 1) of `{ requestId }`. Pass the result to each SignedImage.
 */
export function useSignedImages({ requestId, taskId }) {
  const { callFunction } = useServices();
  const isOnline = useIsOnline();
  const [urls, setUrls] = useState(null);
  const { run, isPending, error } = useMutation(async () => {
    setUrls(await fetchImageUrls(callFunction, { requestId, taskId }));
  });

  const fetchUrls = useEffectEvent(run);
  useEffect(() => {
    if (isOnline) fetchUrls();
  }, [isOnline, requestId, taskId]);

  return { urls, isPending, hasFailed: Boolean(error), refetch: run };
}

/**
 * Tracks one rendering of `images.urls[index]`. `status` is `loading`, `ready`, `failed` or
 * `offline`. The first load error refetches the URLs, which may have expired; the second is final.
 */
export function useSignedImage(images, index) {
  const isOnline = useIsOnline();
  const [hasRefetched, setHasRefetched] = useState(false);
  const [failedUrl, setFailedUrl] = useState(null);
  const url = images.urls?.[index];

  function getStatus() {
    if (images.isPending) return 'loading';
    if (url && url !== failedUrl && !images.hasFailed) return 'ready';
    if (!isOnline) return 'offline';
    return images.urls || images.hasFailed ? 'failed' : 'loading';
  }

  function refetchUrls() {
    setHasRefetched(true);
    setFailedUrl(null);
    images.refetch();
  }

  return {
    url,
    status: getStatus(),
    onLoad: () => setHasRefetched(false),
    onError: () => (hasRefetched || !isOnline ? setFailedUrl(url) : refetchUrls()),
    retry: refetchUrls,
  };
}
