import { useEffect, useRef, useState } from 'react';
import { uploadImage } from '../api/upload';
import { useServices } from '../context/ServicesContext';
import { useApi } from './useApi';

const MAX_PLAN_SIDE = 4096;

/** @typedef {{planImageUrl: string, darkImageUrl: string, aspectRatio: number}} Plan */

/**
 * Picks a plan image and uploads it. `plan` is the last uploaded `Plan` or null, `transfer` is
 * `{image, fraction}` during an upload, and `failure` is `{error, image?}`.
 */
export function usePlanUpload() {
  const api = useApi();
  const { files, haptics, imagePicker } = useServices();
  const [plan, setPlan] = useState(null);
  const [transfer, setTransfer] = useState(null);
  const [failure, setFailure] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function reportFailure(error, image) {
    haptics.signalError();
    setFailure({ error, image });
  }

  async function uploadPlan(image) {
    controllerRef.current = new AbortController();
    setFailure(null);
    setTransfer({ image, fraction: 0 });
    try {
      const result = await uploadImage({
        api,
        files,
        path: '/admin/plan-images',
        image,
        signal: controllerRef.current.signal,
        onProgress: (fraction) => setTransfer({ image, fraction }),
      });
      if (!result) return;
      const { url, darkUrl, widthPx, heightPx } = result;
      setPlan({ planImageUrl: url, darkImageUrl: darkUrl, aspectRatio: widthPx / heightPx });
      haptics.signalSuccess();
    } catch (error) {
      reportFailure(error, image);
    } finally {
      setTransfer(null);
    }
  }

  async function pickPlan(source) {
    try {
      const image = await imagePicker.pickImage({ source, maxSide: MAX_PLAN_SIDE });
      if (image) await uploadPlan(image);
    } catch (error) {
      reportFailure(error);
    }
  }

  return {
    plan,
    transfer,
    failure,
    pickPlan,
    retryUpload: () => uploadPlan(failure.image),
    cancelUpload: () => controllerRef.current.abort(),
  };
}
