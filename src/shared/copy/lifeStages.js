/** When to stop or ease off, by life stage. */
export const STOP_SIGNS = {
  pregnant: {
    title: 'Stop and call your clinician if you notice',
    signs: [
      'Bleeding or leaking fluid',
      'Belly pain or regular contractions',
      'Breathlessness before you’ve made any effort',
      'Dizziness',
      'A headache',
      'Chest pain',
      'Weakness that affects your balance',
      'A painful or swollen calf',
      'Your baby moving less',
    ],
  },
  after_birth: {
    title: 'Ease off and see a clinician or pelvic floor therapist if you notice',
    signs: [
      'Leaking',
      'Heaviness or dragging in your pelvis',
      'A bulge along the midline of your belly',
      'More bleeding',
      'Worse pelvic or back pain',
    ],
  },
};

export const CLINICIAN_NOTES = {
  pregnant: 'While you’re pregnant, check with your clinician before you train.',
  after_birth: 'After a birth, check with your clinician before you train.',
  pelvicFloor: 'With pelvic floor symptoms, check with your clinician before you train.',
};
