import { instructorSchema } from '@fourte/rules/schemas/instructor';

export const showcaseContent = {
  instructor: {
    model: 'Instructor',
    schema: instructorSchema,
    mediaFields: { photo: 'thumbnails' },
  },
};
