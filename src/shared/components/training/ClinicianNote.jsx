import { lifeStageOf } from '@fourte/rules/profile/lifeStage';
import Stethoscope from '@lucide/icons/icons/stethoscope';
import { CLINICIAN_NOTES } from '../../copy/lifeStages';
import { useTrainingProfile } from '../../state/useTrainingProfile';
import { Notice } from '../status/Notice';

function noteFor({ lifeStage, resumedImpact, goEasyOn }) {
  const isBackToUsual = lifeStage === 'after_birth' && resumedImpact;
  const forStage = isBackToUsual ? null : CLINICIAN_NOTES[lifeStage];
  return forStage ?? (goEasyOn?.includes('postpartum') ? CLINICIAN_NOTES.pelvicFloor : null);
}

/** For her saved profile, or for the `answers` in a form that she hasn't saved yet. */
export function ClinicianNote({ answers }) {
  const profile = useTrainingProfile();
  const note = noteFor(answers ?? { ...profile, lifeStage: lifeStageOf(profile).kind });
  return note && <Notice icon={Stethoscope} message={note} />;
}
