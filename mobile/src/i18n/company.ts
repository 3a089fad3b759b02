import type { User } from '@plot/domain';

export const account = {
  tagline: 'See which plots are really still available.',
  welcome: 'Welcome',
  welcomeHint: 'Employees and associates sign in. Anyone can browse as a guest.',
  signIn: 'Sign in',
  signOut: 'Sign out',
  asGuest: 'Continue as guest',
  expired: 'Your session has ended. Sign in again.',
  profile: 'Profile',
  guest: 'You are browsing as a guest',
  guestHint: 'Employees and associates sign in to see every venture, with prices.',
  role: 'Role',
  roles: { employee: 'Employee', associate: 'Associate' },
  code: 'Associate code',
  office: 'Office',
  changePassword: 'Change password',
  passwordHint: 'At least 8 characters. Your other devices will be signed out.',
  passwordChanged: 'Password changed',
};

export const associates = {
  title: 'Associates',
  invite: 'Invite associate',
  create: 'Create account',
  none: 'No associates yet',
  noneHint: 'Each gets a code that goes on everything they share.',
  newPassword: 'Issue new password',
  deactivate: 'Deactivate',
  reactivate: 'Reactivate',
  warnings: {
    newPassword: 'The old password stops working, and they are signed out everywhere.',
    deactivate: 'They are signed out at once, and cannot sign in until you reactivate them.',
  },
  detail: ({ associateCode, active }: User): string => `${associateCode} · ${active ? 'Active' : 'Inactive'}`,
  passItOn: (email: string): string =>
    `They sign in as ${email}. Pass the password on now: it is shown only once.`,
};

export const company = {
  about: 'About Us',
  contact: 'Contact Us',
  blank: 'The office has not written this page yet',
  write: 'Write it',
  saved: 'Page saved',
  call: 'Call the office',
  mail: 'E-mail the office',
  office: 'Our office',
  address: 'Address and opening hours',
  marks: { heading: 'Heading', bold: 'Bold', bullet: 'List' },
  marksHint:
    'Type as in a message, with an empty line between paragraphs. To format a line or some words, select them and press a button above.',
  edit: (page: string): string => `Edit ${page}`,
  enquiry: (ventureName: string, code: string): string => `Enquiry about ${ventureName} (Ref: ${code})`,
  quoteRef: (code: string): string => `When you call, quote Ref: ${code}.`,
};
