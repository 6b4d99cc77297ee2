import { colorOfWorkout, sizes, tint } from '../theme';
import { Disc } from './Disc';
import { Row } from './Row';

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
