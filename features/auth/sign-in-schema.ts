// Metro does no tree shaking, and Zod 4's entry points bundle every locale.
import { z } from 'zod/v3';

// The limits match LoginRequest in the OpenAPI file.
export const signInSchema = z.object({
  libraryId: z
    .string()
    .trim()
    .min(1, 'Enter your library ID')
    .max(64, 'A library ID has at most 64 characters'),
  password: z
    .string()
    .min(1, 'Enter your password')
    .max(256, 'A password has at most 256 characters'),
});
