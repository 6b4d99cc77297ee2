import Camera from '@lucide/icons/icons/camera';
import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { Avatar } from '@/shared/components/display/Avatar';
import { FieldError } from '@/shared/components/forms/FieldError';
import { useAction } from '@/shared/hooks/useAction';
import { PROFILE_PATH, useProfile } from '@/shared/state/useProfile';
import { useServices } from '@/shared/state/useServices';
import { arrange, spacing } from '@/shared/theme';
import { readAgain } from '@/shared/utils/readAgain';
import { usePhotoUpload } from '../hooks/usePhotoUpload';
import { POSTS_PATH } from '../utils/postCache';

const AVATAR_PATH = `${PROFILE_PATH}/avatar`;

/** Shows her avatar, and changes or removes it at once. */
export function AvatarPicker() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { profile } = useProfile();

  function show(changed) {
    queryClient.setQueryData([PROFILE_PATH], changed);
    readAgain(queryClient, PROFILE_PATH, POSTS_PATH);
  }
  const upload = usePhotoUpload(async (photoUrl) => show(await api.put(AVATAR_PATH, { photoUrl })));
  const removal = useAction(async () => show(await api.delete(AVATAR_PATH)));

  return (
    <View style={arrange.stack}>
      <View style={styles.picker}>
        <Avatar member={profile} size={96} />
        <View style={[arrange.wrap, arrange.center]}>
          <Button
            label={profile.avatarUrl ? 'Change photo' : 'Add a photo'}
            icon={Camera}
            variant="quiet"
            busy={upload.busy}
            onPress={upload.run}
          />
          {profile.avatarUrl && (
            <Button
              label="Remove photo"
              variant="quiet"
              busy={removal.busy}
              onPress={removal.run}
            />
          )}
        </View>
      </View>
      <FieldError message={upload.failure} />
      <FieldError message={removal.failure} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', gap: spacing.xs },
});
