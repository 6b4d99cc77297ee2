import { listOf } from '../basics/text.js';
import { goEasyChoicesOf } from '../profile/lifeStage.js';
import { DEMANDS } from '../vocabulary.js';

export const ALL_DEMANDS = Object.keys(DEMANDS);

/** The first release had no words for these, so what was written for it says nothing about them. */
export const NEWER_DEMANDS = ['kneeling', 'floor', 'loaded_bending', 'swings', 'overhead', 'dips'];

/** The demands that each go-easy choice steers her around. */
const DEMANDS_TO_AVOID = {
  no_jumping: ['jumping'],
  knees: ['jumping', 'deep_knee_bend', 'kneeling'],
  wrists: ['weight_on_wrists'],
  back: ['loaded_bending', 'swings'],
  shoulders: ['overhead', 'dips'],
  floor: ['floor'],
  pregnancy: ['jumping', 'lying_on_back', 'lying_on_front', 'abdominal_pressure', 'swings'],
  postpartum: ['jumping', 'abdominal_pressure', 'swings'],
};

const FLOOR_POSITIONS = ['lying_on_back', 'lying_on_front', 'kneeling'];

/** Nobody lies down or kneels without getting down to the floor, whether or not the import says so. */
export const withImpliedDemands = (demands) =>
  !demands.includes('floor') && demands.some((demand) => FLOOR_POSITIONS.includes(demand))
    ? [...demands, 'floor']
    : demands;

export const avoidedDemands = (profile) => [
  ...new Set(goEasyChoicesOf(profile).flatMap((choice) => DEMANDS_TO_AVOID[choice] ?? [])),
];

export const describeDemands = (demands, conjunction = 'or') =>
  listOf(
    demands.map((demand) => DEMANDS[demand]),
    conjunction,
  );
