import ImagePlus from '@lucide/icons/icons/image-plus';
import SquarePen from '@lucide/icons/icons/square-pen';
import X from '@lucide/icons/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { Chip } from '@/shared/components/controls/Chip';
import { Row } from '@/shared/components/controls/Row';
import { Avatar } from '@/shared/components/display/Avatar';
import { Icon } from '@/shared/components/display/Icon';
import { Picture } from '@/shared/components/display/Picture';
import { FieldError } from '@/shared/components/forms/FieldError';
import { TextField } from '@/shared/components/forms/TextField';
import { PlanNotice } from '@/shared/components/plans/PlanNotice';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { Notice } from '@/shared/components/status/Notice';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { communityCopy } from '@/shared/copy/community';
import { useAction } from '@/shared/hooks/useAction';
import { useOnline } from '@/shared/hooks/useOnline';
import { useDraft } from '@/shared/state/useDraft';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, colors, radius } from '@/shared/theme';
import { usePhotoUpload } from '../hooks/usePhotoUpload';
import { usePosting } from '../hooks/usePosts';
import { useSuspension } from '../hooks/useSuspension';

/** Closing it keeps her draft, photo included. */
function NewPostSheet({ writing: { draft, edit, send }, onClose }) {
  const online = useOnline();
  const { publish } = usePosting();
  const upload = usePhotoUpload((photoUrl) => edit({ photoUrl }));
  const post = useAction(async () => {
    await send(publish);
    onClose();
  });

  return (
    <Sheet
      title="New post"
      onClose={onClose}
      footer={
        <Button
          label="Post"
          disabled={!online || upload.busy}
          busy={post.busy}
          onPress={post.run}
        />
      }
    >
      <OfflineNotice message={communityCopy.draftKept} />
      <TextField
        multiline
        autoFocus
        hideLabel
        rows={5}
        label="Your post"
        placeholder="A win, a question, a recipe that worked…"
        value={draft.text}
        onChangeText={(text) => edit({ text })}
        error={post.failure}
      />
      {draft.photoUrl ? (
        <View style={arrange.wrap}>
          <Picture uri={draft.photoUrl} label="Your photo" style={styles.photo} />
          <Chip label="Remove photo" icon={X} onPress={() => edit({ photoUrl: null })} />
        </View>
      ) : (
        <Button
          label="Add a photo"
          icon={ImagePlus}
          variant="secondary"
          disabled={!online}
          busy={upload.busy}
          onPress={upload.run}
        />
      )}
      <FieldError message={upload.failure} />
    </Sheet>
  );
}

export function NewPostRow({ posts }) {
  const suspension = useSuspension();
  const { profile } = useProfile();
  const { entitled } = useEntitlement();
  const writing = useDraft('post', posts);
  const [isOpen, setIsOpen] = useState(false);

  if (suspension) return <Notice tone="warning" message={suspension} />;
  if (!entitled) return <PlanNotice message={communityCopy.planToPost} />;
  return (
    <>
      <Row
        title={writing.draft.text ? 'Finish your post' : 'Write a post'}
        leading={<Avatar member={profile} size={36} />}
        trailing={<Icon icon={SquarePen} color={colors.accent} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <NewPostSheet writing={writing} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 112, height: 112, borderRadius: radius.md },
});
