import { customAlphabet } from 'nanoid';

const NO_LOOK_ALIKES = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** An id or a version. Being random, a version never comes round again, even after a restore. */
export const newId: () => string = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  12,
);

export const newAssociateCode: () => string = customAlphabet(NO_LOOK_ALIKES, 6);

const passwordPart = customAlphabet(NO_LOOK_ALIKES.toLowerCase(), 4);

/** A password that can be read out over the phone. */
export function newPassword(): string {
  return [passwordPart(), passwordPart(), passwordPart()].join('-');
}
