import {z} from 'zod';

/** A string never has more code points than UTF-16 units, so most skip the count. */
const isWithinLength = (text, maxLength) =>
  text.length <= maxLength || [...text].length <= maxLength;

export const stringSchema = z.string('validation.textExpected');
export const booleanSchema = z.boolean('validation.booleanExpected');
export const identifierSchema = stringSchema.min(1, 'validation.required');
export const timestampSchema = z.iso.datetime({
  offset: true,
  local: true,
  error: 'validation.timestampExpected',
});

export const createObjectSchema = shape =>
  z.object(shape, 'validation.objectExpected');

/** Text of at most `maxLength` code points; `tooLongKey` is the issue message. */
export const createTextSchema = (maxLength, tooLongKey) =>
  stringSchema.refine(text => isWithinLength(text, maxLength), tooLongKey);

/** Like `createTextSchema`, and rejects blank text with `validation.nameRequired`. */
export const createNameSchema = (maxLength, tooLongKey) =>
  createTextSchema(maxLength, tooLongKey).regex(
    /\S/,
    'validation.nameRequired',
  );

/** For typed text: phone keyboards append a space to a completed word. */
export const createTrimmedSchema = schema => stringSchema.trim().pipe(schema);
