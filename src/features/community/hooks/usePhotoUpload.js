import { MINUTE_MS } from '@fourte/rules/basics/days';
import { pickPhoto } from '@/services/device/pickPhoto';
import { useAction } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/state/useServices';

const UPLOAD = { timeout: 3 * MINUTE_MS };

/** An action that lets her choose a photo, uploads it and hands its link to `onUploaded`. */
export function usePhotoUpload(onUploaded) {
  const { api } = useServices();
  return useAction(async () => {
    const file = await pickPhoto();
    if (!file) return;
    const form = new FormData();
    form.append('file', file);
    await onUploaded((await api.post('/media', form, UPLOAD)).url);
  });
}
