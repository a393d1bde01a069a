import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

const MAX_PHOTO_SIDE = 1600;
const MUTATION_KEY = ['pickPhoto'];

/** True until the chosen photo is converted. */
export function useIsPickingPhoto() {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

/** `mutate(source)` calls `onPick({name, uri})` with a shrunk photo, unless it is cancelled. */
export function usePhotoPicker(onPick) {
  const { device, imagePicker } = useServices();
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (source) => imagePicker.pickImage({ source, maxSide: MAX_PHOTO_SIDE }),
    onSuccess(image) {
      if (!image) return;
      const extension = image.mimeType.replace('image/', '');
      onPick({ name: `${device.createId()}.${extension}`, uri: image.uri });
    },
  });
}
