import { z } from 'zod/v3';

export const CODE_LENGTH = 6;

const NOT_AN_ADDRESS = 'Enter one e-mail address, such as you@example.com.';
const NOT_A_CODE = `Enter the ${CODE_LENGTH} digits from the e-mail.`;

export const emailAddress = z
  .string({ message: NOT_AN_ADDRESS })
  .trim()
  .toLowerCase()
  .max(254, NOT_AN_ADDRESS)
  .pipe(z.string().email(NOT_AN_ADDRESS));

/** Mail apps group the digits, so a pasted code may hold spaces or a dash. */
export const signInCode = z
  .string({ message: NOT_A_CODE })
  .transform((value) => value.normalize('NFKC').replace(/[\s-]/g, ''))
  .pipe(z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), NOT_A_CODE));
