import * as v from 'valibot';
import { slug } from './fields.js';

export const savedClassSchema = v.object({ classId: slug });
