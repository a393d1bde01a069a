import { useEffect, useRef, useState } from 'react';
import { uploadImage } from '../api/upload';
import { useServices } from '../context/ServicesContext';
import { useApi } from './useApi';

const MAX_PLAN_SIDE = 4096;

/** @typedef {{planImageUrl: string, darkImageUrl: string, aspectRatio: number}} Plan */

/**
 * Picks a plan image and uploads it. `plan` is the last uploaded `Plan` or null, and `failure` is
 * `{error, image}`. `transfer` is `{image, fraction}` from picking to the response; its `image` is
 * null until the phone has converted the picked one.
 */
export function usePlanUpload() {
  const api = useApi();
  const { files, haptics, imagePicker } = useServices();
  const [plan, setPlan] = useState(null);
  const [transfer, setTransfer] = useState(null);
  const [failure, setFailure] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function uploadPlan(image, signal) {
    const onProgress = (fraction) => setTransfer({ image, fraction });
    onProgress(0);
    const path = '/admin/plan-images';
    const result = await uploadImage({ api, files, path, image, signal, onProgress });
    if (!result) return;
    const { url, darkUrl, widthPx, heightPx } = result;
    setPlan({ planImageUrl: url, darkImageUrl: darkUrl, aspectRatio: widthPx / heightPx });
    haptics.signalSuccess();
  }

  async function startTransfer(getImage) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setFailure(null);
    setTransfer({ image: null, fraction: 0 });
    let image;
    try {
      image = await getImage();
      if (image && !signal.aborted) await uploadPlan(image, signal);
    } catch (error) {
      haptics.signalError();
      setFailure({ error, image });
    } finally {
      setTransfer(null);
    }
  }

  return {
    plan,
    transfer,
    failure,
    pickPlan: (source) =>
      startTransfer(() => imagePicker.pickImage({ source, maxSide: MAX_PLAN_SIDE })),
    retryUpload: () => startTransfer(() => failure.image),
    cancelUpload: () => controllerRef.current.abort(),
  };
}
