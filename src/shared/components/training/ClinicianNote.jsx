import { needsClinicianNote } from '@fourte/rules/classes/fit';
import { Notice } from '../status/Notice';

export function ClinicianNote({ goEasyOn }) {
  if (!needsClinicianNote({ goEasyOn })) return null;
  return (
    <Notice message="During and after pregnancy, or with pelvic floor symptoms, check with your clinician before you train." />
  );
}
