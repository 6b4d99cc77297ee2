import { colorOfWorkout, sizes, tint } from '../../theme';
import { Row } from '../controls/Row';
import { Disc } from '../display/Disc';

/** A Row in a training day's color, with its numbered disc. `isNext` outlines it. */
export function TrainingDayRow({ number, isNext, compact, ...row }) {
  const color = colorOfWorkout(number);
  return (
    <Row
      leading={<Disc number={number} color={color} />}
      style={[
        { backgroundColor: tint(color) },
        isNext && { borderColor: color },
        compact && { paddingVertical: sizes.rowGap },
      ]}
      {...row}
    />
  );
}
