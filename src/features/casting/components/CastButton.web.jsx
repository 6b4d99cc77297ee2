import Cast from 'lucide-react-native/icons/cast';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { useRemotePlayback } from '../hooks/useRemotePlayback';
import { CastFailedSheet } from './CastFailedSheet';

export function CastButton({ videoHost, media }) {
  const tv = useRemotePlayback({ videoHost, media });
  return (
    <>
      {tv.canCast && (
        <RoundButton
          icon={Cast}
          label={tv.isCasting ? 'Stop casting' : 'Cast to a TV'}
          active={tv.isCasting}
          onPress={tv.choose}
        />
      )}
      {tv.hasFailed && <CastFailedSheet onClose={tv.dismissFailure} />}
    </>
  );
}
