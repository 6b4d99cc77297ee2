import { MINUTE_MS } from '@fourte/rules/basics/days';
import { useState } from 'react';
import { pickPhoto } from '@/services/device/pickPhoto';
import { useAction } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/state/useServices';

const UPLOAD = { timeout: 3 * MINUTE_MS };

/** An action that lets her choose a photo, uploads it and hands its link to `onUploaded`. */
export function usePhotoUpload(onUploaded) {
  const { api } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  const upload = useAction(async () => {
    const picked = await pickPhoto();
    setIsDenied(Boolean(picked.isDenied));
    if (!picked.file) return;
    const form = new FormData();
    form.append('file', picked.file);
    await onUploaded((await api.post('/media', form, UPLOAD)).url);
  });

  return { ...upload, isDenied };
}
