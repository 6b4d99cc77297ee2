import { FieldError } from '@/shared/components/forms/FieldError';
import { PermissionHint } from '@/shared/components/status/PermissionHint';
import { communityCopy } from '@/shared/copy/community';

/** @param props.upload - From `usePhotoUpload`. */
export function UploadProblem({ upload }) {
  if (upload.isDenied) return <PermissionHint message={communityCopy.photosDenied} />;
  return <FieldError message={upload.failure} />;
}
